// The browser handles gestures, the keyboard and dialogs itself.
export {Fragment as InputProviders} from 'react';
export {OpenSheets as SheetProvider} from '../../components/Sheet/openSheets';
