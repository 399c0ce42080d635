import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SceneView } from "@/components/artwork/SceneView";
import { BEARING_LABELS } from "@/content/cards/pictures";
import type { Question } from "@/lib/cards/question";

const MIN_HEIGHT = 200;
const MAX_HEIGHT = 380;
/** The header, the question, two options, the explanation, its links and Next, at a font scale of 1. */
const TEXT_HEIGHT = 456;

interface QuestionArtworkProps {
  question: Question;
  isRevealed: boolean;
}

/** Takes the height that the question and its options leave. */
function UnmemoizedQuestionArtwork({
  question: { card, scene },
  isRevealed,
}: QuestionArtworkProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - TEXT_HEIGHT * fontScale;
  return (
    <View
      style={{ height: Math.round(Math.min(Math.max(freeHeight, MIN_HEIGHT), MAX_HEIGHT)) }}
      testID={`card:${card.id}`}
    >
      <SceneView
        isRevealed={isRevealed}
        label={card.bearing ? BEARING_LABELS[card.bearing] : undefined}
        scene={scene}
      />
    </View>
  );
}

/** Memoized, so that selecting an option does not render the artwork. */
export const QuestionArtwork = memo(UnmemoizedQuestionArtwork);
