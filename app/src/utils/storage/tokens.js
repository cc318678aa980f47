import * as Keychain from 'react-native-keychain';

const ENTRY = {service: 'exchange.session'};

/** Headers for the calls that issue tokens. Phones get both in the reply. */
export const TOKEN_TRANSPORT_HEADERS = {};

export async function loadTokens() {
  const entry = await Keychain.getGenericPassword(ENTRY);
  return entry ? JSON.parse(entry.password) : {};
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
