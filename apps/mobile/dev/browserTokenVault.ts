import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenVault } from "../src/lib/sync/context";

const KEY = "dev.token";

export const browserTokenVault: TokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
