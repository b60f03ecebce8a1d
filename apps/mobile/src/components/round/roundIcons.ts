import ListChecks from "lucide-react-native/icons/list-checks";
import PenLine from "lucide-react-native/icons/pen-line";

export const ROUND_ICONS = { choice: ListChecks, written: PenLine };
