import { useSetAtom } from "jotai";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { resetProgressAtom } from "@/lib/store/records";
import { showToast } from "@/lib/toast";

/** The Reset progress row and its confirmation. */
export function ResetRow(): ReactElement {
  const resetProgress = useSetAtom(resetProgressAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  async function confirmReset(): Promise<void> {
    closeSheet();
    // The write queue reports a failure.
    if (await resetProgress()) {
      showToast({
        tone: "success",
        title: "Progress reset",
        description: "Every card is new again.",
      });
    }
  }

  return (
    <>
      <ListRow
        hasChevron={false}
        leading={<IconTile content={RotateCcw} tone="destructive" />}
        onPress={() => setIsConfirming(true)}
        title="Reset progress"
        tone="destructive"
      />
      <Sheet isOpen={isConfirming} onClose={closeSheet}>
        <View className="flex-row items-center gap-3">
          <IconTile content={RotateCcw} tone="destructive" />
          <Text className="flex-1" role="heading" variant="heading">
            Reset all progress?
          </Text>
        </View>
        <Text tone="muted-foreground">
          Every card becomes new again, and your streak, sessions and mock exam scores are erased.
          Your settings are kept. This can’t be undone.
        </Text>
        <View className="gap-2 pt-1">
          <Button label="Erase my progress" onPress={confirmReset} variant="destructive" />
          <Button label="Keep my progress" onPress={closeSheet} variant="secondary" />
        </View>
      </Sheet>
    </>
  );
}
