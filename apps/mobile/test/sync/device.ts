import { randomUUID } from "node:crypto";
import { initialSettings } from "@wortvisite/shared";
import { createApi } from "../../src/lib/api/client";
import { readAccount, stampAfter } from "../../src/lib/db/account";
import { readCards } from "../../src/lib/db/cards";
import { readUnsent } from "../../src/lib/db/outbox";
import { settleRating } from "../../src/lib/db/ratings";
import { beginLink, endLink } from "../../src/lib/sync/link";
import { synchronize } from "../../src/lib/sync/sync";
import { openStore } from "../db/store";

export const EMAIL = "learner@example.test";
export const OTHER_EMAIL = "other@example.test";
export const NO_RECORDS = { cardStates: [], reviewLogs: [] };

/** A fresh install that talks to `server`, the fake or the real one, with its real client. */
export async function installDevice(server, trueTime = Date.now) {
  const now = () => new Date(trueTime() + device.clockErrorMs);
  const store = await openStore(now);
  const context = {
    api: createApi(server.url),
    database: store,
    tokenVault: {
      read: async () => device.token,
      write: async (token) => void (device.token = token),
      clear: async () => void (device.token = null),
    },
    settings: {
      read: () => device.settings,
      revise: async (revise) => void (device.settings = revise(device.settings)),
    },
    newId: randomUUID,
    now,
  };

  const device = {
    ...store,
    context,
    clockErrorMs: 0,
    token: null,
    settings: initialSettings("en"),
    account: () => store.read(readAccount),
    unsent: () => store.read((db) => readUnsent(db, [])),
    cards() {
      const termIds = store.sqlite
        .rows("select term_id from card_states")
        .map((row) => row.term_id);
      return store.read((db) => readCards(db, termIds));
    },
    /** Rates a card and leaves the loop. */
    async study(termId, rating = "good") {
      const card = await store.rate(termId, rating);
      await store.write(settleRating);
      return card;
    },
    async changeSettings(change) {
      const updatedAt = await store.read((db) => stampAfter(db, device.settings.updatedAt, now()));
      device.settings = { ...device.settings, ...change, updatedAt };
    },
    async link(email = EMAIL) {
      await server.resetRateLimits();
      const { challengeId } = await context.api.requestCode({ email, language: "en" });
      const code = await server.codeFor(email);
      await beginLink(context, await context.api.answerCode({ challengeId, code }), email);
      return device;
    },
    unlink: () => endLink(context),
    sync: (onProgress = () => undefined) => synchronize(context, onProgress),
  };
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}
