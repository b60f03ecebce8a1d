import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../lib/api/ApiError";
import { createTapGuard } from "../lib/tapGuard";
import { explainFailure } from "../stores/toast";

/** Work that the learner waits for: one at a time, with its failure shown in place. */
export function useRequest() {
  const { t } = useTranslation();
  const [unlessBusy] = useState(createTapGuard);
  const [state, setState] = useState<{ isBusy: boolean; failure?: string }>({ isBusy: false });

  const describe = (error: unknown) =>
    error instanceof ApiError && error.failure === "rate_limited" && error.retryAfterSeconds
      ? t("errors.retryInMinutes", { count: Math.ceil(error.retryAfterSeconds / 60) })
      : t(explainFailure(error));

  const run = (work: () => Promise<void>) =>
    void unlessBusy(async () => {
      setState({ isBusy: true });
      setState({ isBusy: false, failure: await work().then(() => undefined, describe) });
    });

  return { ...state, run };
}
