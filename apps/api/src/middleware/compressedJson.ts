import { constants, gzipSync } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

/** In one call at the fastest level, since Hono's streaming `compress` costs more than a pull. */
export function compressedJson(c: Context, json: string): Response {
  const headers = { "Content-Type": "application/json", Vary: "Accept-Encoding" };
  const encoding = accepts(c, {
    header: "Accept-Encoding",
    supports: ["gzip"],
    default: "identity",
  });
  if (encoding !== "gzip") return c.body(json, 200, headers);

  const compressed = gzipSync(json, { level: constants.Z_BEST_SPEED });
  return c.body(compressed, 200, { ...headers, "Content-Encoding": encoding });
}
