import * as Keychain from 'react-native-keychain';

const SESSION = {service: 'exchange.session'};
const SIGN_OUT = {service: 'exchange.signOut'};

/** Headers for the calls that issue tokens. Phones get both in the reply. */
export const TOKEN_TRANSPORT_HEADERS = {};

async function load(entry) {
  try {
    const found = await Keychain.getGenericPassword(entry);
    return found && JSON.parse(found.password);
  } catch {
    // A keystore that has lost its key costs a sign-in, and must not stop the launch.
    return false;
  }
}

const save = (entry, tokens) =>
  Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
    ...entry,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const loadTokens = async () => (await load(SESSION)) || {};
export const saveTokens = ({accessToken, refreshToken}) =>
  save(SESSION, {accessToken, refreshToken});
export const clearTokens = () => Keychain.resetGenericPassword(SESSION);

/** The refresh token of a sign-out that has yet to reach the server. */
export const loadSignOut = () => load(SIGN_OUT);
export const saveSignOut = ({refreshToken}) => save(SIGN_OUT, {refreshToken});
export const clearSignOut = () => Keychain.resetGenericPassword(SIGN_OUT);
