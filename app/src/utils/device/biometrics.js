import Biometrics from 'react-native-biometrics';

const NAMES = {
  FaceID: 'Face ID',
  TouchID: 'Touch ID',
  Biometrics: 'Biometrics',
};

// iOS asks for the face while it looks the key up, so a cancel reads as a failed look-up.
const CANCELLED_ON_IOS = 'Key not found: -128';

const sensor = new Biometrics();

/** What this phone calls its sensor, or null when none is set up. */
export async function biometryName() {
  const {available, biometryType} = await sensor.isSensorAvailable();
  return available ? NAMES[biometryType] : null;
}

/** False when the user cancels, is not recognised or is locked out after too many tries. */
export const confirmPresence = promptMessage =>
  sensor.simplePrompt({promptMessage}).then(
    ({success}) => success,
    () => false,
  );

/** Replaces the RSA-2048 key in the phone's keystore, and returns its public half as base64 SPKI. */
export const createBiometricKey = async () =>
  (await sensor.createKeys()).publicKey;

export const hasBiometricKey = async () =>
  (await sensor.biometricKeysExist()).keysExist;

export const deleteBiometricKey = () => sensor.deleteKeys();

/** A base64 RSA PKCS#1 v1.5 SHA-256 signature, or null when the user cancels. */
export async function signWithBiometricKey(payload, promptMessage) {
  try {
    const answer = await sensor.createSignature({payload, promptMessage});
    return answer.success ? answer.signature : null;
  } catch (error) {
    if (error.message === CANCELLED_ON_IOS) return null;
    throw error;
  }
}
