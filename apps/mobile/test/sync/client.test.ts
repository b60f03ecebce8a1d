import { describe, expect, it } from "vitest";
import { withWrongCode } from "../../../api/test/support/client";
import { createApi } from "../../src/lib/api/client";
import { EMAIL } from "./device";
import { fakeCloudForEachTest } from "./fakeCloud";

const cloud = fakeCloudForEachTest();

const askForCode = (api = createApi(cloud.url)) =>
  api.requestCode({ email: EMAIL, language: "ar" });

describe("the API client", () => {
  it.each([
    ["html", "bad_reply"],
    ["half-body", "bad_reply"],
    ["lose-request", "unreachable"],
    ["lose-reply", "unreachable"],
    [{ error: "mail_unavailable" }, "mail_unavailable"],
    [{ error: "unauthorized" }, "unauthorized"],
    [{ status: 200 }, "bad_reply"],
    [{ status: 401 }, "unauthorized"],
    [{ status: 403 }, "bad_reply"],
    [{ status: 413 }, "too_large"],
    [{ status: 429 }, "rate_limited"],
    [{ status: 502 }, "unavailable"],
    [{ status: 504 }, "timeout"],
  ])("reports %j as %s", async (fault, failure) => {
    cloud.failNext(fault);
    await expect(askForCode()).rejects.toMatchObject({ failure });
  });

  it("gives up on a server that does not answer", async () => {
    cloud.holdNext();
    await expect(askForCode(createApi(cloud.url, 20))).rejects.toMatchObject({
      failure: "timeout",
    });
  });

  it("says so if the build names no server", async () => {
    await expect(askForCode(createApi(undefined))).rejects.toMatchObject({ failure: "no_server" });
  });

  it("passes on how long to wait before a new code", async () => {
    await askForCode();
    await expect(askForCode()).rejects.toMatchObject({
      failure: "rate_limited",
      retryAfterSeconds: 30,
    });
  });

  it("tells a wrong code from a lost link, and then takes the right one", async () => {
    const api = createApi(cloud.url);
    const answer = { ...(await askForCode()), code: await cloud.codeFor(EMAIL) };
    await expect(api.answerCode(withWrongCode(answer))).rejects.toMatchObject({
      failure: "invalid_code",
    });
    await expect(api.answerCode(answer)).resolves.toHaveProperty("token");
  });
});
