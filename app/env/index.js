import servers from './servers.json';

// The iOS simulator shares the computer's localhost, and `npm run android` forwards the port to an
// emulator or a plugged-in phone. docs/phones.md covers an iPhone and release builds.
export const SERVER_URL = __DEV__ ? servers.development : servers.production;
