import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { toastOnFailure } from "./toast";

const KEY = "wortvisite.onboarding";

export const ONBOARDING_STEPS = ["language", "goal", "reminder"] as const;
const PLACES = [...ONBOARDING_STEPS, "done"] as const;
type Place = (typeof PLACES)[number];

export const useOnboarding = create<{ place: Place }>(() => ({ place: "language" }));

export async function loadOnboarding(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  useOnboarding.setState({ place: PLACES.find((place) => place === stored) ?? "language" });
}

/** Stored, because choosing Arabic reloads the app. */
export function moveOnboardingTo(place: Place): void {
  useOnboarding.setState({ place });
  toastOnFailure(AsyncStorage.setItem(KEY, place));
}
