import { test as base, expect } from "@playwright/test";
import { startSandboxApi } from "../../../apps/api/dev/sandbox";
import { serveFolder, WEB_BUILD } from "../../support/serveFolder";
import { Learner } from "./Learner";

/** Chromium logs each refused or failed request, which is no fault of the app. */
const NETWORK_LOG = /^Failed to load resource/;

const serviceForWorker = (start) => [
  async ({}, use) => {
    const service = await start();
    await use(service);
    await service.stop();
  },
  { scope: "worker" },
];

export const test = base.extend({
  web: serviceForWorker(() => serveFolder(WEB_BUILD)),

  /** The real server, on PostgreSQL and SMTP. */
  api: serviceForWorker(startSandboxApi),

  /** Warnings and errors in the console. Any that a test leaves here fails it. */
  complaints: async ({}, use) => {
    const complaints = [];
    await use(complaints);
    expect(complaints).toEqual([]);
  },

  /** Gives a learner on a fresh device. */
  newDevice: async ({ browser, web, api, locale, complaints }, use) => {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: web.url, localStorage: [{ name: "dev.apiUrl", value: api.url }] }],
        },
      });
      contexts.push(context);

      context.on("weberror", (error) => complaints.push(error.error().message));
      context.on("console", (message) => {
        const isComplaint = ["warning", "error"].includes(message.type());
        if (isComplaint && !NETWORK_LOG.test(message.text())) complaints.push(message.text());
      });
      return new Learner(await context.newPage(), web.url, locale.slice(0, 2));
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  learner: async ({ newDevice }, use) => use(await newDevice()),
});

export { expect };
