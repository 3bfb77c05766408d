import Storage from 'expo-sqlite/kv-store';

/** Small values that are no secret and are needed before the first paint. */
export const preferences = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
};
