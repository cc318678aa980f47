// Hermes has no source of secure random numbers of its own.
import 'react-native-get-random-values';

export {v4 as randomId} from 'uuid';
