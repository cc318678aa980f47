import {TextInput} from 'react-native';
import {scaledText} from '../styles';

export const Input = props => <TextInput {...scaledText(props)} />;
