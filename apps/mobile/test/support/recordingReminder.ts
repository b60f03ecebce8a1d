import type { Permission } from "../../src/device/services";

/** A Reminder that notes each call. Its user gives `answer` when first asked. */
export function createRecordingReminder(answer: Permission = "granted") {
  let permission: Permission = "undetermined";
  const reminder = {
    calls: [] as string[],
    /** While this is set, scheduling throws it. */
    failure: undefined as Error | undefined,
    async schedule(time: string) {
      reminder.calls.push(`schedule ${time}`);
      if (reminder.failure) throw reminder.failure;
    },
    async cancel() {
      reminder.calls.push("cancel");
    },
    async permission({ ask } = { ask: true }) {
      reminder.calls.push(ask ? "ask" : "check");
      if (ask) permission = answer;
      return permission;
    },
  };
  return reminder;
}
