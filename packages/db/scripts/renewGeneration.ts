import { randomUUID } from "node:crypto";
import { databaseGeneration, withConnection } from "../src";
import { runCommand } from "./runCommand";

await runCommand(async (databaseUrl) => {
  await withConnection(databaseUrl, (db) =>
    db.update(databaseGeneration).set({ id: randomUUID() }),
  );
  return "The generation is renewed. Each linked device offers all it has at its next sync.";
});
