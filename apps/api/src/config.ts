import { z } from "zod";

const wholeNumber = (max: number) =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= max, `a whole number up to ${max}`)
    .transform(Number);

/** Each error completes the sentence "… must be set to". */
const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "a postgres:// address" }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: "an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string("the sender's mail address").includes("@"),
  AUTH_SECRET: z.string("at least 32 random characters").min(32),
  HOST: z.string("the address to listen on").nonempty().default("127.0.0.1"),
  PORT: wholeNumber(65_535).default(8787),
  PROXY_HOPS: wholeNumber(10).default(0),
});

export type Config = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or malformed variable, and never shows a value. */
export function readConfig(environment: Record<string, string | undefined> = process.env): Config {
  const { data, error } = environmentSchema.safeParse(environment);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path, message }) => `${path.join()} must be set to ${message}.`,
  );
  throw new Error(faults.join("\n"));
}
