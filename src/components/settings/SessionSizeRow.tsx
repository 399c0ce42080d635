import Layers from "lucide-react-native/icons/layers";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useIsCompact } from "@/hooks/useIsCompact";
import { playSelectionHaptic } from "@/lib/haptics";
import { MAX_CARDS_PER_SESSION, MIN_CARDS_PER_SESSION } from "@/lib/storage/defaults";
import { useSetCardsPerSession, useSettings } from "@/lib/store/settings";

const STEP_CARD_COUNT = 5;
/** Below this window width, divided by the font scale, the stepper moves under the title. */
const INLINE_STEPPER_MIN_WIDTH = 320;

function SessionSizeStepper(): ReactElement {
  const { cardsPerSession } = useSettings();
  const setCardsPerSession = useSetCardsPerSession();
  const accessibilityValue = { text: `${cardsPerSession} cards per session` };

  function changeCardCount(difference: number): void {
    playSelectionHaptic();
    setCardsPerSession(cardsPerSession + difference);
  }

  return (
    <View className="flex-row items-center justify-between rounded-tile bg-muted">
      <IconButton
        accessibilityValue={accessibilityValue}
        disabled={cardsPerSession <= MIN_CARDS_PER_SESSION}
        icon={Minus}
        iconSize={18}
        label="Fewer cards"
        onPress={() => changeCardCount(-STEP_CARD_COUNT)}
      />
      <Text className="min-w-6 text-center" testID="cards-per-session" variant="button">
        {cardsPerSession}
      </Text>
      <IconButton
        accessibilityValue={accessibilityValue}
        disabled={cardsPerSession >= MAX_CARDS_PER_SESSION}
        icon={Plus}
        iconSize={18}
        label="More cards"
        onPress={() => changeCardCount(STEP_CARD_COUNT)}
      />
    </View>
  );
}

export function SessionSizeRow(): ReactElement {
  const isInline = !useIsCompact(INLINE_STEPPER_MIN_WIDTH);
  return (
    <View>
      <ListRow
        leading={<IconTile content={Layers} />}
        title="Cards per session"
        trailing={isInline && <SessionSizeStepper />}
      />
      {!isInline && (
        <View className="px-4 pb-3">
          <SessionSizeStepper />
        </View>
      )}
    </View>
  );
}
