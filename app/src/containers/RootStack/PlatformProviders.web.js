// The browser handles gestures, the keyboard and dialogs itself.
export {Fragment as InputProviders, Fragment as SheetProvider} from 'react';
