import type { ReactElement } from "react";
import { RuleRow } from "@/components/rules/RuleRow";
import { StudyWordingNote } from "@/components/rules/StudyWordingNote";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { ListSurface } from "@/components/ui/surface";
import { RULES } from "@/content/rules";
import type { ScreenProps } from "@/navigation/routes";

export function RulesScreen({ navigation }: ScreenProps<"Rules">): ReactElement {
  return (
    <Screen header={<BackHeader title="Rules" />}>
      <ListSurface>
        {RULES.map(({ id: ruleId }) => (
          <RuleRow
            key={ruleId}
            onPress={() => navigation.navigate("Rule", { ruleId })}
            ruleId={ruleId}
          />
        ))}
      </ListSurface>
      <StudyWordingNote />
    </Screen>
  );
}
