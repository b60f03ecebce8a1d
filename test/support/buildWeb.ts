import { execSync } from "node:child_process";

/** Makes a production build of the browser entry. */
export default function buildWeb(): void {
  execSync("npm run build:web");
}
