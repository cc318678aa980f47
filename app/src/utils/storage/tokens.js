import * as Keychain from 'react-native-keychain';

const ENTRY = {service: 'exchange.session'};

/** Headers for the calls that issue tokens. Phones get both in the reply. */
export const TOKEN_TRANSPORT_HEADERS = {};

export async function loadTokens() {
  try {
    const entry = await Keychain.getGenericPassword(ENTRY);
    return entry ? JSON.parse(entry.password) : {};
  } catch {
    // A keystore that has lost its key costs a sign-in, and must not stop the launch.
    return {};
  }
}

export const saveTokens = ({accessToken, refreshToken}) =>
  Keychain.setGenericPassword(
    'tokens',
    JSON.stringify({accessToken, refreshToken}),
    {
      ...ENTRY,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );

export const clearTokens = () => Keychain.resetGenericPassword(ENTRY);
