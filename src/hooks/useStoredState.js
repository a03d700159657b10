import { useEffect, useState } from 'react';
import { readStoredValue, writeStoredValue } from '../services/storage';

/** State that is kept on the device under a constant `key`. It is undefined until it is read. */
export function useStoredState(key, defaultValue) {
  const [value, setValue] = useState();

  useEffect(() => {
    readStoredValue(key).then((storedValue) => setValue(storedValue ?? defaultValue));
  }, [key, defaultValue]);

  useEffect(() => {
    if (value !== undefined) writeStoredValue(key, value);
  }, [key, value]);

  return [value, setValue];
}
