export const REQUEST_TIMEOUT_MS = 15000;

// Also declared in AndroidManifest.xml and Info.plist.
export const LINK_SCHEME = 'cryptoexchange';
