import {URI} from 'otpauth';

/** What an authenticator app that has scanned `uri` shows. */
export const codeOf = (uri, timestamp = Date.now()) =>
  URI.parse(uri).generate({timestamp});

/** Uses up the code of `nowMs`. Resolves with `{uri, recoveryCodes}`. */
export async function turnOnSecondFactor({api, password}, nowMs) {
  const {uri} = await api.post('/me/second-factor', {password});
  const code = codeOf(uri, nowMs);
  return {uri, ...(await api.post('/me/second-factor/confirm', {code}))};
}
