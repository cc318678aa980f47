export {useTheme} from 'react-native-paper';
export {assetColor, discColor} from './colors';
export {fonts, radius, size, space, type} from './metrics';
export {makeStyles, themes, useIsWide} from './theme';
