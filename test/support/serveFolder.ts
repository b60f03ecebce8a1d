import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

export const WEB_BUILD = "apps/mobile/dev/dist";

/** Serves a web build on a free loopback port. Like a phone's bundle, it is fetched only once. */
export async function serveFolder(folder: string) {
  const server = createServer(sirv(folder, { maxAge: 3600, immutable: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
