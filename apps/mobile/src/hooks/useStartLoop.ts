import { useNavigation } from "@react-navigation/native";
import { toastOnFailure } from "../stores/toast";
import { startLoop } from "../stores/training";

/** Deals a loop and opens the card screen on it. */
export function useStartLoop(): (...loop: Parameters<typeof startLoop>) => void {
  const navigation = useNavigation();
  return (...loop) =>
    toastOnFailure(
      startLoop(...loop).then(() => navigation.navigate("Training")),
      "errors.load",
    );
}
