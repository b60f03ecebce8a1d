import { isIP, isIPv6 } from "node:net";
import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { convertIPv6ToBinary, isIPv4MappedIPv6 } from "hono/utils/ipaddr";

/** Each of our proxies appends one entry. Whatever stands before those, the client wrote. */
function forwardedAddress(c: Context, proxyHops: number): string | undefined {
  if (proxyHops === 0) return undefined;
  const entry = c.req.header("X-Forwarded-For")?.split(",").at(-proxyHops)?.trim();
  return entry && isIP(entry) ? entry : undefined;
}

/** What rate limits count as one client: an IPv4 address, or the /64 of an IPv6 subscriber. */
export function clientNetwork(c: Context, proxyHops: number): string {
  const address = forwardedAddress(c, proxyHops) ?? getConnInfo(c).remote.address ?? "gone";
  if (!isIPv6(address)) return address;
  const bits = convertIPv6ToBinary(address.replace(/%.*/, ""));
  return isIPv4MappedIPv6(bits) ? address : (bits >> 64n).toString(16);
}
