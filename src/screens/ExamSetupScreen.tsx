import { useSetAtom } from "jotai";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import EyeOff from "lucide-react-native/icons/eye-off";
import ListChecks from "lucide-react-native/icons/list-checks";
import Play from "lucide-react-native/icons/play";
import { type ReactElement, useState } from "react";
import { RecentExams } from "@/components/exam/RecentExams";
import { getScopeName } from "@/components/exam/scope-name";
import { Button } from "@/components/ui/button";
import { BackHeader } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { CARDS } from "@/content/cards";
import { useTerms } from "@/hooks/useTerms";
import { startExamAtom } from "@/lib/store/exam";
import { EXAM_QUESTION_COUNT, getExamPool } from "@/lib/study/exam";
import type { ExamScope } from "@/lib/study/types";
import type { ScreenProps } from "@/navigation/routes";

const DECK_OPTIONS = (["entry", "all"] as const).map((scope) => ({
  value: scope,
  label: getScopeName(scope),
}));

function describePool(scope: ExamScope, poolSize: number): string {
  if (scope === "entry") {
    return `From the ${poolSize} cards that every skipper meets first, night and day, at new angles`;
  }
  return scope === "all"
    ? `From all ${poolSize} cards, across the categories, night and day, at new angles`
    : `From the ${poolSize} cards of this category, at new angles`;
}

export function ExamSetupScreen({ navigation, route }: ScreenProps<"ExamSetup">): ReactElement {
  const { formatText } = useTerms();
  const categoryId = route.params?.categoryId;
  const [scope, setScope] = useState<ExamScope>(categoryId ?? "entry");
  const startExam = useSetAtom(startExamAtom);
  const poolSize = getExamPool(CARDS, scope).length;
  const handleStart = (): void => {
    startExam(scope);
    navigation.navigate("Exam");
  };
  return (
    <Screen
      footer={<Button icon={Play} label="Start exam" onPress={handleStart} />}
      header={<BackHeader title="Mock exam" />}
    >
      {categoryId ? (
        <Text className="px-1" variant="title">
          {formatText(getScopeName(categoryId))}
        </Text>
      ) : (
        <SegmentedControl label="Cards" onChange={setScope} options={DECK_OPTIONS} value={scope} />
      )}
      <ListSurface>
        <ListRow
          accessible
          leading={<IconTile content={ListChecks} />}
          subtitle={describePool(scope, poolSize)}
          title={`${Math.min(poolSize, EXAM_QUESTION_COUNT)} questions`}
        />
        <ListRow
          accessible
          leading={<IconTile content={EyeOff} />}
          subtitle="Timed, with no limit. Afterwards you see each miss beside what you chose"
          title="Marked at the end"
        />
        <ListRow
          accessible
          leading={<IconTile content={CalendarCheck} />}
          subtitle="Your reviews and streak are untouched"
          title="Practice only"
        />
      </ListSurface>
      <RecentExams />
    </Screen>
  );
}
