import { create } from "zustand";
import type { TextKey } from "../i18n";
import { ApiError } from "../lib/api/ApiError";

interface Toast {
  /** Tells a repeated message from the one before it. */
  id: number;
  message: TextKey;
  tone: "success" | "danger";
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: TextKey, tone: Toast["tone"]): void {
  useToast.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message, tone } }));
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** What to tell the learner about a failure. One that is not the network's is also logged. */
export function explainFailure(error: unknown, otherwise: TextKey = "errors.save"): TextKey {
  if (error instanceof ApiError) return `errors.api.${error.failure}`;
  console.error(error);
  return otherwise;
}

/** For work that nobody awaits: its failure reaches the learner as a toast. */
export function toastOnFailure(work: Promise<unknown>, otherwise?: TextKey): void {
  work.catch((error: unknown) => showToast(explainFailure(error, otherwise), "danger"));
}
