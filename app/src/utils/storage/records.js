import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'exchange/';

/** The one record that outlives a sign-in. */
export const DEVICE_RECORD = 'device';
export const USER_RECORD = 'user';

export const writeRecord = (name, value) =>
  AsyncStorage.setItem(PREFIX + name, JSON.stringify(value));

export const removeRecord = name => AsyncStorage.removeItem(PREFIX + name);

async function recordNames() {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter(key => key.startsWith(PREFIX))
    .map(key => key.slice(PREFIX.length));
}

async function readRecord(name) {
  try {
    return JSON.parse(await AsyncStorage.getItem(PREFIX + name));
  } catch {
    // A damaged record must not keep the app from starting.
    return undefined;
  }
}

/** Everything stored, by name. */
export async function readRecords() {
  const names = await recordNames();
  const values = await Promise.all(names.map(readRecord));
  return Object.fromEntries(names.map((name, at) => [name, values[at]]));
}

export async function removeUserRecords() {
  const names = await recordNames();
  await Promise.all(
    names.filter(name => name !== DEVICE_RECORD).map(removeRecord),
  );
}
