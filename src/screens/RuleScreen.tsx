import type { ReactElement } from "react";
import { View } from "react-native";
import { ParagraphText } from "@/components/rules/ParagraphText";
import { StudyWordingNote } from "@/components/rules/StudyWordingNote";
import { VesselStrip } from "@/components/rules/VesselStrip";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { getRule } from "@/content/rules";
import { formatCitation } from "@/content/rules/citations";
import { useTerms } from "@/hooks/useTerms";
import { getParagraphScenes } from "@/lib/reference/illustrations";
import type { ScreenProps } from "@/navigation/routes";

export function RuleScreen({ route }: ScreenProps<"Rule">): ReactElement {
  const { formatText } = useTerms();
  const rule = getRule(route.params.ruleId);
  return (
    <Screen header={<BackHeader title={formatCitation(rule.citation)} />}>
      <View className="gap-1 px-1 pb-1">
        <Text role="heading" variant="heading">
          {formatText(rule.title)}
        </Text>
        {rule.introduction ? (
          <Text tone="muted-foreground">{formatText(rule.introduction)}</Text>
        ) : null}
      </View>
      {rule.paragraphs.map((paragraph) => {
        const scenes = getParagraphScenes(rule, paragraph);
        return (
          <Surface key={paragraph.label}>
            <View className="p-4">
              <ParagraphText paragraph={paragraph} />
            </View>
            {scenes.length > 0 && <VesselStrip scenes={scenes} />}
          </Surface>
        );
      })}
      <StudyWordingNote />
    </Screen>
  );
}
