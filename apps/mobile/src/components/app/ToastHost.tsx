import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { dismissToast, useToast } from "../../stores/toast";
import { Toast } from "../ui";

const SHOWN_MS = { success: 3000, danger: 6000 };

export function ToastHost() {
  const { t } = useTranslation();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <Toast key={toast.id} message={t(toast.message)} tone={toast.tone} />;
}
