import { createMemoryBackend } from "../../../../api/test/support/memoryBackend";
import { openSqlite } from "../../support/sqlite";

export const API_URL = "https://api.wortvisite.invalid";

async function newPhone() {
  return {
    languages: ["en"],
    reduceMotion: false,

    sqlite: await openSqlite(),
    databaseHandles: 0,
    keychain: new Map<string, { value: string; keychainAccessible: string }>(),
    isKeychainReadable: true,

    notifications: {
      permission: "undetermined",
      /** What the user taps in the system's prompt. */
      answer: "granted",
      prompts: 0,
      channels: new Map(),
      scheduled: new Map(),
    },

    /** `allowed` and `forced` come into force at the next launch, unless they are `ignored`. */
    rtl: { allowed: true, forced: false, ignored: false },
    reloads: 0,

    voices: [] as object[],
    spoken: [] as object[],
    haptics: [] as string[],
    openAndroidPicker: jest.fn(),

    isOnline: true,
    server: createMemoryBackend({ now: () => Date.now() }),
  };
}

/** All that lies outside the app and outlasts its launches. Each test gets a new one. */
export const phone = {} as Awaited<ReturnType<typeof newPhone>>;

export async function resetPhone() {
  Object.assign(phone, await newPhone());
}
