import { failureReason } from "../src/connection";
import { DATABASE_URL } from "./environment";

/** Names the database that a command works on, then prints the outcome or why there is none. */
export async function runCommand(command: (databaseUrl: string) => Promise<string>): Promise<void> {
  try {
    if (!URL.canParse(DATABASE_URL)) throw new Error("DATABASE_URL must be a postgres:// address.");
    const { host, pathname } = new URL(DATABASE_URL);
    console.log(`DATABASE_URL: ${host}${pathname}`);
    console.log(await command(DATABASE_URL));
  } catch (error) {
    console.error(failureReason(error));
    process.exitCode = 1;
  }
}
