import * as SecureStore from 'expo-secure-store';

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecrets: Secrets = {
  // Android throws for good on an entry that its keystore cannot decrypt. Signing in again mends
  // that; clearing the app's data, the only other way out, would lose unsent work.
  get: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
