import { Appearance } from "react-native";
import { connectExpoSqlite } from "../../../src/device/expoSqlite";
import { phoneServices } from "../../../src/phoneServices";
import { phone } from "../support/phone";

const { tokenVault, voice, setSystemTheme } = phoneServices;

test("the token is kept for this device only, until it is cleared", async () => {
  await tokenVault.write("secret");
  expect(await tokenVault.read()).toBe("secret");
  expect([...phone.keychain.values()]).toMatchObject([
    { keychainAccessible: "after first unlock, this device only" },
  ]);

  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});

test("a database that failed to start is tried again on the same handle", async () => {
  const runSql = connectExpoSqlite();
  phone.sqlite.beforeStatement = jest.fn().mockRejectedValueOnce(new Error("disk I/O error"));
  await expect(runSql("select 1", [])).rejects.toThrow("disk I/O error");

  expect(await runSql("select ?, ?, ?", ["Ödem", 2.5, null])).toEqual([["Ödem", 2.5, null]]);
  expect(await runSql("pragma cache_size", [])).toEqual([[-32000]]);
  expect(phone.databaseHandles).toBe(1);
});

test("the system theme hands the colour scheme back to the phone", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  setSystemTheme("dark");
  setSystemTheme("system");
  expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});

describe("the voice", () => {
  const voiceOf = (identifier, quality = "Default") => ({
    identifier,
    quality,
    language: /\b[a-z]{2}-[a-z]{2}\b/i.exec(identifier)[0],
  });

  test.each([
    ["one that works offline", voiceOf("de-de-x-deb-network"), voiceOf("de-de-x-deb-local")],
    ["a natural one", voiceOf("com.apple.eloquence.de-DE.Flo"), voiceOf("compact.de-DE.Anna")],
    ["Germany's accent", voiceOf("de-AT-language"), voiceOf("de-DE-language")],
    ["an enhanced one", voiceOf("compact.de-DE.Anna"), voiceOf("enhanced.de-DE.Anna", "Enhanced")],
  ])("prefers %s", async (_, worse, better) => {
    phone.voices = [voiceOf("en-US-language"), worse, better];
    expect(await voice.speak("die Niere")).toBe(true);
    expect(phone.spoken).toMatchObject([{ text: "die Niere", voice: better.identifier }]);
  });

  test("stays silent on a phone without German", async () => {
    phone.voices = [voiceOf("en-US-language")];
    expect(await voice.speak("die Niere")).toBe(false);
    expect(phone.spoken).toEqual([]);
  });
});
