import {generateKeyPairSync, sign} from 'node:crypto';
import {Platform} from 'react-native';
import {phone} from '../phone';

export const keychain = {
  ACCESSIBLE: {},
  getGenericPassword: async ({service}) => phone.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, {service}) =>
    Boolean(phone.keychain.set(service, {username, password})),
  resetGenericPassword: async ({service}) => phone.keychain.delete(service),
};

/** Only a cancel resolves without success. Any other failure rejects. */
function answer(failure) {
  if (phone.biometrics === 'accept') return {success: true};
  if (phone.biometrics !== 'cancel') throw new Error(failure);
  return {success: false, error: 'User cancellation'};
}

/** Makes real keys and signatures, of the kind that the phones' keystores do. */
export class Biometrics {
  isSensorAvailable = async () => ({
    available: phone.biometrics !== 'absent',
    biometryType: 'Biometrics',
  });
  simplePrompt = async () => answer('Biometry is locked out.');
  biometricKeysExist = async () => ({keysExist: Boolean(phone.biometricKey)});

  async createKeys() {
    const {publicKey, privateKey} = generateKeyPairSync('rsa', {
      modulusLength: 2048,
    });
    phone.biometricKey = privateKey;
    return {
      publicKey: publicKey
        .export({type: 'spki', format: 'der'})
        .toString('base64'),
    };
  }

  async deleteKeys() {
    phone.biometricKey = undefined;
  }

  async createSignature({payload}) {
    if (Platform.OS === 'ios' && phone.biometrics === 'cancel') {
      throw new Error('Key not found: -128');
    }
    const prompt = answer(
      Platform.select({
        ios: 'Key not found: error item authentication failed',
        android: 'Too many attempts. Try again later.',
      }),
    );
    if (!prompt.success) return prompt;
    return {
      success: true,
      signature: sign(
        'sha256',
        Buffer.from(payload),
        phone.biometricKey,
      ).toString('base64'),
    };
  }
}

async function request(name) {
  if (phone.permissions[name] === 'denied') phone.permissions[name] = 'granted';
  return phone.permissions[name];
}

export const permissions = {
  PERMISSIONS: {IOS: {CAMERA: 'camera'}, ANDROID: {CAMERA: 'camera'}},
  RESULTS: {
    GRANTED: 'granted',
    DENIED: 'denied',
    BLOCKED: 'blocked',
    UNAVAILABLE: 'unavailable',
  },
  request,
  async checkNotifications() {
    const status = phone.permissions.notifications;
    // Android tells that a refusal is final only in answer to a request.
    const isHidden = Platform.OS === 'android' && status === 'blocked';
    return {status: isHidden ? 'denied' : status};
  },
  async requestNotifications() {
    if (phone.notificationError) throw phone.notificationError;
    return {status: await request('notifications')};
  },
};
