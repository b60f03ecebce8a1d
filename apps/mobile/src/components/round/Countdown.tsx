import { useIsFocused } from "@react-navigation/native";
import Timer from "lucide-react-native/icons/timer";
import { useEffect, useEffectEvent } from "react";
import { useSecondsLeft } from "../../hooks/useSecondsLeft";
import { Pill } from "../ui";

const HURRY_SECONDS = 30;

export function Countdown({ deadline, onExpire }: { deadline: Date; onExpire: () => void }) {
  const seconds = useSecondsLeft(deadline);
  // A report that is being written on top of the round is not interrupted.
  const isOver = useIsFocused() && seconds === 0;
  const expire = useEffectEvent(onExpire);
  useEffect(() => {
    if (isOver) expire();
  }, [isOver]);

  const label = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return <Pill icon={Timer} tone={seconds <= HURRY_SECONDS ? "danger" : "primary"} label={label} />;
}
