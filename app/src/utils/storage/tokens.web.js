// A browser has no keystore. The access token stays in memory, and the server
// keeps the refresh token in a cookie that scripts cannot read.
export const TOKEN_TRANSPORT_HEADERS = {'X-Session-Transport': 'cookie'};

export const loadTokens = async () => ({});
export const saveTokens = async () => {};
export const clearTokens = async () => {};
