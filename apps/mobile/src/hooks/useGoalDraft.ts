import { typedGoalSchema } from "@wortvisite/shared";
import { useState } from "react";
import { changeSettings, useSettings } from "../stores/settings";

/** A goal while it is being chosen. `goal` is undefined as long as the text is not a valid one. */
export function useGoalDraft() {
  const [typed, setTyped] = useState(() => String(useSettings.getState().dailyGoal));
  const goal = typedGoalSchema.safeParse(typed).data;
  const saveThen = (next: () => void) => () => {
    if (goal === undefined) return;
    changeSettings({ dailyGoal: goal });
    next();
  };
  return { typed, setTyped, goal, saveThen };
}
