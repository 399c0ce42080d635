import { useAtomValue, useSetAtom } from "jotai";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { TitleBlock } from "@/components/ui/title-block";
import { recoveryStateAtom, restoreBackupAtom } from "@/lib/store/recovery";

const CORRUPTION_TITLE = "Some saved data was damaged";

const NOTICES = {
  restorable: {
    title: CORRUPTION_TITLE,
    message: "Your card progress is intact. Restore it, or pick a course to start afresh.",
  },
  unrestorable: {
    title: CORRUPTION_TITLE,
    message: "Your card progress couldn’t be recovered. Sorry. Pick a course to start afresh.",
  },
  restored: { title: "Progress restored", message: "Pick your course again to carry on." },
};

/** Explains why corrupt data has led back to onboarding. Renders nothing on a fresh install. */
export function RecoveryNotice(): ReactElement | null {
  const recoveryState = useAtomValue(recoveryStateAtom);
  const restoreBackup = useSetAtom(restoreBackupAtom);
  if (recoveryState === "none") {
    return null;
  }
  const { title, message } = NOTICES[recoveryState];
  const isRestored = recoveryState === "restored";
  return (
    <Surface className="gap-3 p-4">
      <View accessible aria-live="polite" className="flex-row gap-3" role="alert">
        <IconTile
          content={isRestored ? CircleCheck : TriangleAlert}
          tone={isRestored ? "success" : "warning"}
        />
        <TitleBlock subtitle={message}>
          <Text variant="strong">{title}</Text>
        </TitleBlock>
      </View>
      {recoveryState === "restorable" && (
        <Button label="Restore progress" onPress={() => restoreBackup()} />
      )}
    </Surface>
  );
}
