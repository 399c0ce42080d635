import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type SessionKind, startSessionAtom } from "@/lib/store/session";

/** Returns a function that starts a session and opens it directly above the tabs. */
export function useStartSession(): (kind: SessionKind) => void {
  const navigation = useNavigation();
  const startSession = useSetAtom(startSessionAtom);
  return (kind) => {
    if (startSession(kind)) {
      navigation.navigate("Tabs", undefined, { pop: true });
      navigation.navigate("Session");
    }
  };
}
