import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

/** Asks for confirmation before the screen is removed, by its button or by Android back. */
export function LeaveExamSheet({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  usePreventRemove(isEnabled, ({ data }) => {
    setBlockedAction(data.action);
    setIsOpen(true);
  });
  const stayInExam = (): void => {
    setBlockedAction(null);
    setIsOpen(false);
  };
  // iOS can freeze when a screen is removed while it presents a Modal, so the action waits.
  const dispatchBlockedAction = (): void => {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };
  return (
    <Sheet isOpen={isOpen} onClose={stayInExam} onDismissed={dispatchBlockedAction}>
      <Text role="heading" variant="heading">
        Leave the exam?
      </Text>
      <Text className="pb-2" tone="muted-foreground">
        Your answers so far will not be marked or saved.
      </Text>
      <Button label="Leave exam" onPress={() => setIsOpen(false)} variant="destructive" />
      <Button label="Keep going" onPress={stayInExam} variant="secondary" />
    </Sheet>
  );
}
