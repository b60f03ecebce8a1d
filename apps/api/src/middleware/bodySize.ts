import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "../lib/apiError";

function bodyUpTo(maxSize: number): MiddlewareHandler {
  const countChunks = bodyLimit({
    maxSize,
    onError(c) {
      // The rest of the body stays unread, so the connection can carry no other request.
      c.header("Connection", "close");
      throw new ApiError("too_large");
    },
  });
  return (c, next) => {
    if (c.req.header("Transfer-Encoding")) return countChunks(c, next);
    // bodyLimit would open a web stream even for a declared length, which slows every push.
    if (Number(c.req.header("Content-Length")) > maxSize) throw new ApiError("too_large");
    return next();
  };
}

export const smallBody = bodyUpTo(16 * 1024);

/** Room for a full page of the longest records that the contract allows. */
export const pageSizedBody = bodyUpTo(1024 * 1024);
