import { createHmac } from "node:crypto";

/** For values so few that a plain hash could be reversed by trying them all. */
export type KeyedHash = (text: string) => string;

export function keyedHasher(secret: string): KeyedHash {
  return (text) => createHmac("sha256", secret).update(text).digest("base64url");
}
