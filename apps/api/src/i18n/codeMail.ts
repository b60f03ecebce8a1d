import { SIGN_IN_CODE, type UiLanguage } from "@wortvisite/shared";
import type { Mail } from "../lib/mailer";

const { lifetimeMinutes } = SIGN_IN_CODE;

interface Wording {
  direction: "ltr" | "rtl";
  subject: string;
  lead: string;
  validity: string;
  unasked: string;
}

const WORDINGS: Record<UiLanguage, Wording> = {
  de: {
    direction: "ltr",
    subject: "Ihr Code für Wortvisite",
    lead: "Geben Sie diesen Code in der App ein, um Ihr Konto zu verknüpfen:",
    validity: `Er gilt ${lifetimeMinutes} Minuten lang und nur einmal. Geben Sie ihn nicht weiter.`,
    unasked: "Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.",
  },
  en: {
    direction: "ltr",
    subject: "Your Wortvisite code",
    lead: "Enter this code in the app to link your account:",
    validity: `It works once, within ${lifetimeMinutes} minutes. Do not share it.`,
    unasked: "If you did not ask for a code, you can ignore this email.",
  },
  ar: {
    direction: "rtl",
    subject: "رمزك في Wortvisite",
    lead: "أدخل هذا الرمز في التطبيق لربط حسابك:",
    validity: `الرمز صالح لمرة واحدة خلال ${lifetimeMinutes} دقائق. لا تشاركه مع أحد.`,
    unasked: "إذا لم تطلب هذا الرمز، يمكنك تجاهل هذه الرسالة.",
  },
};

export function composeCodeMail(to: string, language: UiLanguage, code: string): Mail {
  const { direction, subject, lead, validity, unasked } = WORDINGS[language];
  return {
    to,
    subject,
    text: [lead, code, validity, unasked].join("\n\n"),
    html: `<div lang="${language}" dir="${direction}" style="font: 16px/1.5 sans-serif">
  <p>${lead}</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">${code}</p>
  <p>${validity}</p>
  <p>${unasked}</p>
</div>`,
  };
}
