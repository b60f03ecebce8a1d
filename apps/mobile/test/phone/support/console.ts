import { format } from "node:util";

let logged: string[] = [];

/** Claims what was logged so far. Anything left unclaimed fails the test. */
export function expectLogged(message: string) {
  expect(logged).toContainEqual(expect.stringContaining(message));
  logged = logged.filter((line) => !line.includes(message));
}

export function forbidConsoleOutput() {
  for (const level of ["debug", "log", "info", "warn", "error"]) {
    console[level] = (...parts) => logged.push(format(...parts));
  }
  afterEach(() => expect(logged.splice(0)).toEqual([]));
}
