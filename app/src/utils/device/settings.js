import {Linking} from 'react-native';

export const CAN_OPEN_SETTINGS = true;
export const openSettings = () => Linking.openSettings();
