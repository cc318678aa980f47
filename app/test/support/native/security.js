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

/** Makes real keys and signatures, of the kind that the phones' keystores do. */
export class Biometrics {
  isSensorAvailable = async () => ({
    available: phone.biometrics !== 'absent',
    biometryType: 'Biometrics',
  });
  simplePrompt = async () => ({success: phone.biometrics === 'accept'});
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
    if (phone.biometrics !== 'accept')
      return {success: false, error: 'User cancellation'};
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
  requestNotifications: async () => ({status: await request('notifications')}),
};
