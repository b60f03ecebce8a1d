import { create } from "zustand";
import { NEVER_LINKED, readAccount, type Account } from "../lib/db/account";
import { database } from "./services";

/** The stored account row, for screens. Linking and syncing change it and then refresh this. */
export const useAccount = create<Account>(() => NEVER_LINKED);

export async function refreshAccount(): Promise<void> {
  useAccount.setState(await database.read(readAccount));
}

export function awaitsFirstSync({ linkId, lastSyncAt }: Account): boolean {
  return linkId !== null && lastSyncAt === null;
}
