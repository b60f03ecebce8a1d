import { execFile } from "node:child_process";

const PROJECT_ROOT = new URL("../../../..", import.meta.url);

/** Runs a script of the root package as a maintainer would, against the given database. */
export function runScript(name: string, databaseUrl: string, ...args: string[]) {
  const options = { cwd: PROJECT_ROOT, env: { ...process.env, DATABASE_URL: databaseUrl } };
  return new Promise<{ exitCode: number | null; output: string }>((resolve) => {
    const npm = execFile("npm", ["run", "-s", name, "--", ...args], options, (_, stdout, stderr) =>
      resolve({ exitCode: npm.exitCode, output: stdout + stderr }),
    );
  });
}
