// The web app confirms with the password alone.
export const biometryName = async () => null;
export const confirmPresence = async () => false;
export const hasBiometricKey = async () => false;
export const deleteBiometricKey = async () => {};
export const signWithBiometricKey = async () => null;

export async function createBiometricKey() {
  throw new Error('Biometrics are available in the phone app.');
}
