import type { Database } from "@wortvisite/db";
import { createMiddleware } from "hono/factory";
import { ApiError } from "../lib/apiError";
import { prepareDeviceLookup, type LinkedDevice } from "../lib/tokens";

function prepareIdentify(db: Database) {
  const findDevice = prepareDeviceLookup(db);
  return async (authorization = ""): Promise<LinkedDevice> => {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    const device = token && (await findDevice(token));
    if (!device) throw new ApiError("unauthorized");
    return device;
  };
}

export function requiredToken(db: Database) {
  const identify = prepareIdentify(db);
  return createMiddleware<{ Variables: { device: LinkedDevice } }>(async (c, next) => {
    c.set("device", await identify(c.req.header("Authorization")));
    await next();
  });
}

/** No token is fine. A dead one still gets 401, which tells the device that it is unlinked. */
export function optionalToken(db: Database) {
  const identify = prepareIdentify(db);
  return createMiddleware<{ Variables: { device?: LinkedDevice } }>(async (c, next) => {
    const authorization = c.req.header("Authorization");
    if (authorization) c.set("device", await identify(authorization));
    await next();
  });
}
