import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { SceneComparison } from "@/components/question/SceneComparison";
import { Button } from "@/components/ui/button";
import { GUTTER } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Question } from "@/lib/cards/question";

interface CompareSheetProps {
  isOpen: boolean;
  question: Question;
  selectedKey: string;
  onClose: () => void;
}

export function CompareSheet({
  isOpen,
  question,
  selectedKey,
  onClose,
}: CompareSheetProps): ReactElement {
  // A sheet spans the window, whatever the width of the screen under it.
  const { width } = useWindowDimensions();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View>
        <Text role="heading" variant="heading">
          Spot the difference
        </Text>
        <Text tone="muted-foreground" variant="caption">
          Both are seen from the same bearing.
        </Text>
      </View>
      <SceneComparison question={question} selectedKey={selectedKey} width={width - 2 * GUTTER} />
      <Button className="mt-2" label="Got it" onPress={onClose} />
    </Sheet>
  );
}
