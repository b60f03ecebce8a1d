import type { Services } from "../device/services";
import { createDatabase } from "../lib/db/database";

let provided: Services | undefined;

export function provideServices(handedIn: Services): void {
  provided = handedIn;
}

export function services(): Services {
  if (!provided) throw new Error("The entry point has handed in no services");
  return provided;
}

export const database = createDatabase((statement, params) => services().runSql(statement, params));
