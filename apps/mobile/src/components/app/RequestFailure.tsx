import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Notice } from "../ui";

export function RequestFailure({ message }: { message: string | undefined }) {
  return message !== undefined && <Notice icon={CircleAlert} tone="danger" message={message} />;
}
