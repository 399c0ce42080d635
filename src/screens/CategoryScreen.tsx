import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import { CardRow } from "@/components/progress/CardRow";
import { FigureTiles } from "@/components/progress/FigureTiles";
import { RulePanel } from "@/components/rules/RulePanel";
import { Button } from "@/components/ui/button";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SectionTitle } from "@/components/ui/section";
import { CARDS } from "@/content/cards";
import { CATEGORIES_BY_ID } from "@/content/categories";
import { useFocusedAtomValue } from "@/hooks/useFocusedAtomValue";
import { useRulePanel } from "@/hooks/useRulePanel";
import { useTerms } from "@/hooks/useTerms";
import { queueInputAtom } from "@/lib/store/study";
import { countStates, getCategoryScores, sumScores } from "@/lib/study/statistics";
import { formatCount } from "@/lib/terms/format-count";
import type { ScreenProps } from "@/navigation/routes";

export function CategoryScreen({ navigation, route }: ScreenProps<"Category">): ReactElement {
  const { categoryId } = route.params;
  const { formatText } = useTerms();
  const { progressByCardId, today } = useFocusedAtomValue(queueInputAtom);
  const { openRule, rulePanelProps } = useRulePanel();
  const cards = CARDS.filter((card) => card.categoryId === categoryId);
  const stateCounts = countStates(cards, progressByCardId);
  const score = sumScores(getCategoryScores(cards, progressByCardId));
  return (
    <Screen
      footer={
        <Button
          icon={Timer}
          label="Mock exam on this category"
          onPress={() => navigation.navigate("ExamSetup", { categoryId })}
        />
      }
      header={<BackHeader title={formatText(CATEGORIES_BY_ID[categoryId].name)} />}
      isScrollable={false}
    >
      <FlatList
        contentContainerClassName="gap-2 px-4 pt-1 pb-4"
        data={cards}
        initialNumToRender={7}
        ListHeaderComponent={
          <View className="gap-5">
            <FigureTiles score={score} stateCounts={stateCounts} />
            <SectionTitle title={formatCount(cards.length, "card")} />
          </View>
        }
        renderItem={({ item: card }) => (
          <CardRow
            card={card}
            onPress={() => openRule(card.citation)}
            progress={progressByCardId[card.id]}
            today={today}
          />
        )}
      />
      <RulePanel {...rulePanelProps} />
    </Screen>
  );
}
