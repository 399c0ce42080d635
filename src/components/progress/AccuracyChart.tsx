import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { CartesianChart, HorizontalBar } from "victory-native";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { CATEGORIES_BY_ID } from "@/content/categories";
import { useColorToken } from "@/hooks/useColorToken";
import { useTerms } from "@/hooks/useTerms";
import { formatAccuracy } from "@/lib/study/format";
import {
  type CategoryScore,
  getAccuracyPercent,
  isWeakScore,
  MIN_ACCURACY_ATTEMPT_COUNT,
} from "@/lib/study/statistics";

const ROW_HEIGHT = 24;
const BAR_THICKNESS = 14;
const MAX_FONT_SCALE = 2;
const ROUNDED_CORNERS = { topLeft: 4, topRight: 4, bottomLeft: 4, bottomRight: 4 };
const SERIES_KEYS = ["track", "strong", "weak"] as const;

function AccuracyBars({ scores }: { scores: readonly CategoryScore[] }): ReactElement {
  const colors = {
    track: useColorToken("muted"),
    strong: useColorToken("primary"),
    weak: useColorToken("warning"),
  };
  const data = scores.map((score, rowIndex) => ({
    rowIndex,
    track: 100,
    strong: isWeakScore(score) ? null : getAccuracyPercent(score),
    weak: isWeakScore(score) ? getAccuracyPercent(score) : null,
  }));
  return (
    <CartesianChart
      data={data}
      domain={{ x: [0, 100] }}
      frame={{ lineWidth: 0 }}
      orientation="horizontal"
      viewport={{ y: [-0.5, scores.length - 0.5] }}
      xAxis={{ lineWidth: 0, labelOffset: 0 }}
      xKey="rowIndex"
      yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
      yKeys={[...SERIES_KEYS]}
    >
      {({ points, chartBounds }) =>
        SERIES_KEYS.map((seriesKey) => (
          <HorizontalBar
            barWidth={BAR_THICKNESS}
            chartBounds={chartBounds}
            color={colors[seriesKey]}
            key={seriesKey}
            points={points[seriesKey]}
            roundedCorners={ROUNDED_CORNERS}
          />
        ))
      }
    </CartesianChart>
  );
}

/** The labels are native text beside the canvas, so that they follow the system text size. */
function LabelColumn({ labels, className }: { labels: string[]; className: string }): ReactElement {
  return (
    <View className={className}>
      {labels.map((label, rowIndex) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: labels repeat, and a row has no state.
        <View className="flex-1 justify-center" key={rowIndex}>
          <Text tone="muted-foreground" variant="caption">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Horizontal bars, which leave room for every category label on the narrowest phone. */
export function AccuracyChart({ scores }: { scores: readonly CategoryScore[] }): ReactElement {
  const { formatText } = useTerms();
  const rowHeight = ROW_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const reportedScores = scores.filter((score) => getAccuracyPercent(score) !== null);
  const description = reportedScores
    .map(
      (score) => `${formatText(CATEGORIES_BY_ID[score.categoryId].name)} ${formatAccuracy(score)}`
    )
    .join(", ");
  return (
    <Surface className="gap-2 p-4">
      <Text role="heading" variant="strong">
        Accuracy by category
      </Text>
      {reportedScores.length === 0 ? (
        <Text tone="muted-foreground" variant="caption">
          {`A category appears here after ${MIN_ACCURACY_ATTEMPT_COUNT} answers.`}
        </Text>
      ) : (
        <View
          accessible
          aria-label={`Bar chart: ${description}`}
          className="flex-row gap-2"
          role="img"
          style={{ height: rowHeight * reportedScores.length }}
        >
          <LabelColumn
            className="items-start"
            labels={reportedScores.map(({ categoryId }) => CATEGORIES_BY_ID[categoryId].shortName)}
          />
          <View className="pointer-events-none flex-1">
            <AccuracyBars scores={reportedScores} />
          </View>
          <LabelColumn className="items-end" labels={reportedScores.map(formatAccuracy)} />
        </View>
      )}
    </Surface>
  );
}
