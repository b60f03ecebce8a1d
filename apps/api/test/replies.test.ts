import { expect, it } from "vitest";
import { bearer, clientFor, linkedClient } from "./support/client";
import { someLogs } from "./support/records";
import { sandboxForSuite } from "./support/sandboxForSuite";

const api = sandboxForSuite();

it("compresses a page for a client that accepts it, and lets nobody cache it", async () => {
  const phone = await linkedClient(api);
  const reviewLogs = someLogs(200);
  await phone.push({ reviewLogs });

  for (const [accepted, used] of [["br, gzip, deflate", "gzip"], ["identity"], ["gzip;q=0"]]) {
    const client = clientFor(api.url, { ...bearer(phone.token), "Accept-Encoding": accepted });
    const { headers, body } = await client.send("GET", "/sync");
    expect(headers["content-encoding"]).toBe(used);
    expect(headers["cache-control"]).toBe("no-store");
    expect(body).toMatchObject({ reviewLogs });
  }
});

it("lets pages from localhost, and no others, call the development server", async () => {
  const local = clientFor(api.url, {
    Origin: "http://localhost:8081",
    "Access-Control-Request-Method": "DELETE",
    "Access-Control-Request-Headers": "authorization",
  });
  expect((await local.send("OPTIONS", "/sync")).headers).toMatchObject({
    "access-control-allow-headers": "authorization",
    "access-control-allow-methods": expect.stringContaining("DELETE"),
    "access-control-max-age": "86400",
  });
  expect((await local.send("GET", "/sync")).headers).toMatchObject({
    "access-control-allow-origin": "http://localhost:8081",
    "access-control-expose-headers": "Retry-After",
  });

  const foreign = clientFor(api.url, { Origin: "http://localhost.example.test" });
  expect((await foreign.send("GET", "/health")).headers).not.toHaveProperty(
    "access-control-allow-origin",
  );
});
