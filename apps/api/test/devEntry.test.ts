import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { createScratchDatabase } from "@wortvisite/db/dev";
import { expect, it, onTestFinished, vi } from "vitest";
import { runScript } from "../../../packages/db/test/support/runScript";
import { clientFor } from "./support/client";

it("creates and migrates a missing database, and prints the mail with a code that works", async () => {
  const database = await createScratchDatabase();
  await database.drop();
  const dev = spawn(process.execPath, ["--import", "tsx", "dev/index.ts"], {
    cwd: new URL("..", import.meta.url),
    env: { ...process.env, DATABASE_URL: database.url, HOST: "127.0.0.1", PORT: "0" },
  });
  onTestFinished(async () => {
    dev.kill();
    await database.drop();
  });
  let output = "";
  dev.stdout.on("data", (text) => (output += text));
  const printed = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(output)?.[0], { timeout: 60_000 });

  const anyone = clientFor(await printed(/http:\/\/localhost:\d+/));
  const { body } = await anyone.askForCode("learner@example.test");
  expect((await anyone.answer({ ...body, code: await printed(/^\d{6}$/m) })).status).toBe(200);
  expect(output).toContain("Mail to learner@example.test: Your Wortvisite code");
});

it("prints one line that names DATABASE_URL, and succeeds, when PostgreSQL is not there", async () => {
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(notPostgres, "listening");
  onTestFinished(() => void notPostgres.close());
  const { port } = notPostgres.address() as AddressInfo;

  expect(await runScript("dev:api", `postgres://postgres@127.0.0.1:${port}/wortvisite`)).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
  });
});
