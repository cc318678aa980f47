// A browser has no keystore. The access token stays in memory, and the server
// keeps the refresh token in a cookie that scripts cannot read.
export const TOKEN_TRANSPORT_HEADERS = {'X-Session-Transport': 'cookie'};

export const loadTokens = async () => ({});
export const saveTokens = async () => {};
export const clearTokens = async () => {};

// Only the server can clear the cookie, so every tab must know that it is owed a sign-out.
const SIGN_OUT = 'exchange-sign-out';

export const loadSignOut = async () => localStorage.getItem(SIGN_OUT) && {};
export const saveSignOut = async () => localStorage.setItem(SIGN_OUT, 'owed');
export const clearSignOut = async () => localStorage.removeItem(SIGN_OUT);
