import type { CodeAnswer, LinkReply } from "@wortvisite/shared";
import { ApiError } from "../lib/api/ApiError";
import { beginLink, deleteCloudData, endLink, readLink } from "../lib/sync/link";
import { refreshAccount } from "./account";
import { useSettings } from "./settings";
import { syncInBackground, useSync } from "./sync";
import { syncContext } from "./syncContext";
import { showToast } from "./toast";

export interface Challenge {
  challengeId: string;
  email: string;
  sentAt: Date;
}

export async function requestCode(email: string): Promise<Challenge> {
  const language = useSettings.getState().uiLanguage;
  const { challengeId } = await syncContext().api.requestCode({ email, language });
  return { challengeId, email, sentAt: new Date() };
}

export function answerCode(answer: CodeAnswer): Promise<LinkReply> {
  return syncContext().api.answerCode(answer);
}

export async function linkAccount(reply: LinkReply, email: string): Promise<void> {
  await beginLink(syncContext(), reply, email);
  useSync.setState({ failure: null });
  await refreshAccount();
  syncInBackground();
}

/** Needs no answer: a token that nobody holds expires by itself. */
export async function revokeToken(token: string): Promise<void> {
  try {
    await syncContext().api.revokeToken(token);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    console.info(`The token was not revoked (${error.failure}) and is left to expire`);
  }
}

export async function unlinkAccount(): Promise<void> {
  const link = await readLink(syncContext());
  await endLink(syncContext());
  await refreshAccount();
  useSync.setState({ failure: null });
  showToast("account.unlinked", "success");
  if (link) await revokeToken(link.token);
}

export async function deleteAccount(): Promise<void> {
  await deleteCloudData(syncContext()).finally(refreshAccount);
  useSync.setState({ failure: null });
  showToast("account.deleted", "success");
}
