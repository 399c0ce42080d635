import { cx } from "class-variance-authority";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useTerms } from "@/hooks/useTerms";
import { playSelectionHaptic } from "@/lib/haptics";
import { useSetLightLabels, useSettings } from "@/lib/store/settings";

const THUMB_TRAVEL_POINTS = 20;
const TIMING_CONFIG = { duration: 150 };

/** Decorative: the row is the control, which gives it a touch target of at least 44 points. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_POINTS : 0, TIMING_CONFIG) }],
  }));
  return (
    <View
      aria-hidden
      className={cx(
        "w-[50px] rounded-full p-[3px]",
        isOn ? "bg-primary" : "bg-muted-foreground/40"
      )}
    >
      <Animated.View className="size-6 rounded-full bg-white shadow-sm" style={thumbStyle} />
    </View>
  );
}

export function LightLabelsRow(): ReactElement {
  const { hasLightLabels } = useSettings();
  const setLightLabels = useSetLightLabels();
  const { formatText } = useTerms();
  return (
    <ListRow
      aria-checked={hasLightLabels}
      hasChevron={false}
      leading={<IconTile content={Eye} />}
      onPress={() => {
        playSelectionHaptic();
        setLightLabels(!hasLightLabels);
      }}
      role="switch"
      subtitle="Adds R, G, W or Y to each light"
      title={formatText("Label light {colours}")}
      trailing={<SwitchIndicator isOn={hasLightLabels} />}
    />
  );
}
