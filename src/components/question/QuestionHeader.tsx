import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";

interface QuestionHeaderProps {
  questionNumber: number;
  answerCount: number;
  questionCount: number;
  quitLabel: string;
  onQuit: () => void;
  trailing?: ReactNode;
}

export function QuestionHeader({
  questionNumber,
  answerCount,
  questionCount,
  quitLabel,
  onQuit,
  trailing,
}: QuestionHeaderProps): ReactElement {
  return (
    <View className="min-h-13 flex-row items-center gap-3 pr-4 pl-1">
      <IconButton className="-mr-2" icon={X} label={quitLabel} onPress={onQuit} />
      <ProgressBar className="flex-1" fraction={answerCount / questionCount} />
      <Text
        className="tabular-nums"
        maxFontSizeMultiplier={1.4}
        tone="muted-foreground"
        variant="caption"
      >
        {`${questionNumber} of ${questionCount}`}
      </Text>
      {trailing}
    </View>
  );
}
