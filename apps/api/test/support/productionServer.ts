import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

const PROJECT_ROOT = new URL("../../../..", import.meta.url);

/** Builds into a folder outside the checkout, where no node_modules can help the bundle out. */
export async function buildServer() {
  const folder = await mkdtemp(join(tmpdir(), "wortvisite-server-"));
  const bundle = join(folder, "server.cjs");
  await promisify(execFile)("npm", ["run", "build:api", "--", `--outfile=${bundle}`], {
    cwd: PROJECT_ROOT,
  });
  return { bundle, remove: () => rm(folder, { recursive: true }) };
}

/** Runs the bundle in a process of its own, with no environment but the one given. */
export function spawnServer(bundle: string, env: Record<string, string | undefined>) {
  const child = spawn(process.execPath, [bundle], {
    cwd: dirname(bundle),
    env: { PORT: "0", ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));
  }
  const exited = once(child, "close").then(() => child.exitCode);

  async function untilLogged(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match[0];
      if (child.stdout.closed) throw new Error(`The server ended early:\n${output}`);
      await Promise.race([once(child.stdout, "data"), exited]);
    }
  }

  return {
    pid: child.pid,
    exited,
    untilLogged,
    output: () => output,
    listening: async () => `http://127.0.0.1:${await untilLogged(/(?<="port":)\d+(?=,)/)}`,
    /** Resolves with the exit code. */
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
