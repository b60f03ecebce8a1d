import { expect, test } from "@playwright/test";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { Learner } from "./support/Learner";

async function findFreePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

// Metro serves SQLite's worker and the terms by other paths than an export has.
test("the development server prints its address and leads to real cards", async ({ page }) => {
  test.slow();
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const env = { ...process.env, RCT_METRO_PORT: port };
  const server = spawn("npm", ["run", "dev:web"], { env, detached: true });
  let printed = "";
  server.stdout.on("data", (text) => (printed += text));
  server.stderr.resume();
  try {
    await expect.poll(() => printed, { timeout: 120_000 }).toContain(url);
    page.setDefaultTimeout(300_000);
    const learner = new Learner(page, url);
    await learner.installAndOnboard();
    await learner.study("good", 1);
    await page.reload();
    await learner.control("common.start").waitFor();
    await learner.seesFigure("New", 19);
  } finally {
    process.kill(-server.pid);
  }
});
