import AsyncStorage from '@react-native-async-storage/async-storage';

// The app keeps working from memory when the device's storage is full or blocked.

export async function readStoredValue(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch (error) {
    console.warn(`Cannot read storage key "${key}".`, error);
    return null;
  }
}

/** Returns the values of all keys that start with `keyPrefix`. */
export async function readStoredValues(keyPrefix) {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    return (await Promise.all(keys.map(readStoredValue))).filter((value) => value !== null);
  } catch (error) {
    console.warn(`Cannot list the storage keys that start with "${keyPrefix}".`, error);
    return [];
  }
}

/** Stores `value` as JSON. null removes the key. */
export async function writeStoredValue(key, value) {
  try {
    if (value === null) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Cannot write storage key "${key}".`, error);
  }
}
