import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { playSelectionHaptic } from "@/lib/haptics";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View aria-label={label} className="flex-row rounded-control bg-muted" role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            aria-checked={isSelected}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
            key={option.value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            role="radio"
          >
            <View
              className={cx(
                "grow items-center justify-center rounded-[11px] px-1 py-1",
                isSelected && "bg-raised shadow-sm"
              )}
            >
              <Text
                className="text-center"
                tone={isSelected ? "foreground" : "muted-foreground"}
                variant="medium"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
