import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "../lib/sync/context";

const KEY = "wortvisite.token";

/** A token belongs to one device, and a sync may outlast the locking of the screen. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenVault: TokenVault = {
  async read() {
    try {
      return await SecureStore.getItemAsync(KEY, OPTIONS);
    } catch (error) {
      // After an Android restore the key that encrypted it is gone, so the learner links again.
      console.warn("The stored token is unreadable", error);
      return null;
    }
  },
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
