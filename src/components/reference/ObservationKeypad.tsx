import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsCompact } from "@/hooks/useIsCompact";
import type { ObservationEntry } from "@/hooks/useObservation";
import { useTerms } from "@/hooks/useTerms";
import { playSelectionHaptic } from "@/lib/haptics";
import { formatObservation, MAX_ENTRY_COUNT, OBSERVATION_KEYS } from "@/lib/reference/observation";
import { SignalPicture } from "./SignalPicture";

/** Below this window width, divided by the font scale, the keys take two columns. */
const THREE_COLUMN_MIN_WIDTH = 310;
const PREVIEW_HEIGHT_UNITS = 84;

export function ObservationKeypad({ entry }: { entry: ObservationEntry }): ReactElement {
  const { formatText } = useTerms();
  const isCompact = useIsCompact(THREE_COLUMN_MIN_WIDTH);
  const { observation, entryCount } = entry;
  const basisClassName = isCompact ? "basis-2/5" : "basis-[28%]";
  const isEmpty = entryCount === 0;
  const isFull = entryCount >= MAX_ENTRY_COUNT;
  return (
    <View className="gap-3 pt-1">
      <SegmentedControl
        label="What you can see"
        onChange={entry.setTimeOfDay}
        options={[
          { value: "night", label: "Lights" },
          { value: "day", label: formatText("{DayShapes}") },
        ]}
        value={observation.timeOfDay}
      />
      <View className="flex-row gap-2">
        <SignalPicture
          className="w-1/5 rounded-surface"
          minimumHeightUnits={PREVIEW_HEIGHT_UNITS}
          observation={observation}
        />
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {OBSERVATION_KEYS[observation.timeOfDay].map((key) => (
            <Touchable
              aria-label={`Add ${key.label}`}
              className={`grow items-center gap-1 rounded-control border border-border bg-surface px-0.5 py-2 ${basisClassName} ${isFull ? "opacity-50" : ""}`}
              disabled={isFull}
              key={key.label}
              onPress={() => {
                playSelectionHaptic();
                entry.addKey(key);
              }}
            >
              <SignalPicture className="size-9 rounded-full" observation={key.observation} />
              <Text className="text-center" maxFontSizeMultiplier={1.6} variant="caption">
                {key.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <View
        className={`-my-1 items-start gap-x-3 px-1 ${isCompact ? "flex-col-reverse" : "flex-row"}`}
      >
        <Text
          className={isCompact ? "" : "flex-1 pt-3.5"}
          testID="observation"
          tone={isEmpty ? "muted-foreground" : "foreground"}
          variant={isEmpty ? "caption" : "label"}
        >
          {formatObservation(observation) || "Start at the top"}
        </Text>
        <View className="flex-row gap-4">
          <Button
            disabled={isEmpty}
            icon={Undo2}
            label="Undo"
            onPress={entry.removeLastKey}
            variant="link"
          />
          <Button disabled={isEmpty} label="Clear" onPress={entry.clearKeys} variant="link" />
        </View>
      </View>
    </View>
  );
}
