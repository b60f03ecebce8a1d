import { existsSync } from "node:fs";

const ROOT_ENV_FILE = new URL("../../../.env", import.meta.url);

if (existsSync(ROOT_ENV_FILE)) process.loadEnvFile(ROOT_ENV_FILE);

/** For what runs in a checkout: commands, development and tests. The server has no default. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres@localhost:5432/wortvisite";
