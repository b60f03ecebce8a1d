import { screen } from "@testing-library/react-native";
import { AndroidImportance } from "expo-notifications";
import { Linking, Platform } from "react-native";
import de from "../../../src/i18n/de.json";
import en from "../../../src/i18n/en.json";
import { readSettings } from "../../../src/lib/settingsStorage";
import { createRecordingReminder } from "../../support/recordingReminder";
import { launchOnboarded } from "../support/app";
import { expectLogged } from "../support/console";
import { phone } from "../support/phone";
import { control, pick, returnToApp, tap } from "../support/user";

const toggle = () => control(en.reminder.title);
const scheduled = () => [...phone.notifications.scheduled.values()];

test("08:00, then 19:30, then German leave one daily trigger, which the toggle removes", async () => {
  await launchOnboarded();
  expect(phone.notifications.prompts).toBe(0);

  await tap(en.tabs.settings, en.reminder.title);
  await pick(en.reminder.time, "2027-01-12T08:00");
  expect(scheduled()).toMatchObject([{ hour: 8, minute: 0, title: en.reminder.notificationTitle }]);

  await pick(en.reminder.time, "2027-01-12T19:30");
  await tap("Deutsch");
  expect(scheduled()).toMatchObject([
    { type: "daily", hour: 19, minute: 30, title: de.reminder.notificationTitle },
  ]);

  await tap(de.reminder.title);
  expect(scheduled()).toEqual([]);
});

test("a refusal reverts the toggle and shows the banner until the system allows it", async () => {
  Linking.openSettings.mockResolvedValue();
  phone.notifications.answer = "denied";
  await launchOnboarded();
  await tap(en.tabs.settings, en.reminder.title);
  await returnToApp();
  expect(toggle()).not.toBeChecked();
  expect(scheduled()).toEqual([]);

  await tap(en.reminder.openSettings);
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.notifications.permission = "granted";
  await returnToApp();
  expect(screen.queryByText(en.reminder.denied)).toBeNull();
});

test("a restored reminder asks for the permission on a phone that was never asked", async () => {
  await launchOnboarded({ reminderEnabled: true, reminderTime: "07:15" });
  expect(scheduled()).toMatchObject([{ hour: 7, minute: 15 }]);
});

test("a restored reminder that is refused asks once, and stays on for other devices", async () => {
  phone.notifications.answer = "denied";
  await launchOnboarded({ reminderEnabled: true });
  await returnToApp();
  await tap(en.tabs.settings);
  expect(phone.notifications.prompts).toBe(1);
  expect(screen.getByText(en.reminder.denied)).toBeVisible();
  expect(await readSettings()).toMatchObject({ reminderEnabled: true });
});

test("when scheduling throws, the toggle reverts with a message and no old time rings", async () => {
  const reminder = createRecordingReminder();
  await launchOnboarded({}, { reminder });
  await tap(en.tabs.settings, en.reminder.title);
  expect(toggle()).toBeChecked();

  reminder.failure = new Error("Too many alarms");
  await pick(en.reminder.time, "2027-01-12T08:00");
  expect(reminder.calls.slice(-2)).toEqual(["schedule 08:00", "cancel"]);
  expect(toggle()).not.toBeChecked();

  await tap(en.reminder.title);
  expect(toggle()).not.toBeChecked();
  expect(screen.getByText(en.reminder.failed)).toBeVisible();
  expectLogged("Too many alarms");
});

if (Platform.OS === "android") {
  test("a channel that is turned off in the system counts as a refusal", async () => {
    await launchOnboarded({ reminderEnabled: true });
    const [{ channelId }] = scheduled();
    phone.notifications.channels.get(channelId).importance = AndroidImportance.NONE;
    await returnToApp();
    await tap(en.tabs.settings);
    expect(toggle()).not.toBeChecked();
    expect(screen.getByText(en.reminder.denied)).toBeVisible();
  });

  test("a time picker that fails to open says so", async () => {
    phone.openAndroidPicker.mockRejectedValue(new Error("Not attached to an Activity"));
    await launchOnboarded({ reminderEnabled: true });
    await tap(en.tabs.settings, "19:00");
    expect(screen.getByText(en.errors.load)).toBeVisible();
    expectLogged("Not attached to an Activity");
  });
}
