import { useAtomValue } from "jotai";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { ListSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useTerms } from "@/hooks/useTerms";
import { examResultsAtom } from "@/lib/store/records";
import { formatDuration, formatShortDate } from "@/lib/study/format";
import { getScopeName } from "./scope-name";

const RECENT_EXAM_COUNT = 5;

/** The latest scores, newest first. Renders nothing before the first exam. */
export function RecentExams(): ReactElement | null {
  const { formatText } = useTerms();
  const results = useAtomValue(examResultsAtom).slice(-RECENT_EXAM_COUNT).reverse();
  if (results.length === 0) {
    return null;
  }
  return (
    <Section title="Recent mock exams">
      <ListSurface>
        {results.map(({ finishedAt, scope, correctCount, questionCount, durationSeconds }) => (
          <ListRow
            accessible
            key={finishedAt}
            leading={<IconTile content={Timer} />}
            subtitle={`${formatShortDate(finishedAt)} · took ${formatDuration(durationSeconds)}`}
            title={formatText(getScopeName(scope))}
            trailing={
              <Text
                aria-label={`${correctCount} of ${questionCount} correct`}
                maxFontSizeMultiplier={1.3}
                variant="strong"
              >
                {`${correctCount}/${questionCount}`}
              </Text>
            }
          />
        ))}
      </ListSurface>
    </Section>
  );
}
