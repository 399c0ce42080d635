import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import ScanEye from "lucide-react-native/icons/scan-eye";
import Ship from "lucide-react-native/icons/ship";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsCompact } from "@/hooks/useIsCompact";

const TOOLS = [
  { routeName: "Vessels", label: "Vessels", icon: Ship },
  { routeName: "Identify", label: "Identify", icon: ScanEye },
  { routeName: "Rules", label: "Rules", icon: BookOpen },
  { routeName: "ExamSetup", label: "Mock exam", icon: Timer },
] as const;

/** Below this window width, divided by the font scale, four labels do not fit in a row. */
const SINGLE_ROW_MIN_WIDTH = 370;

export function ToolTiles(): ReactElement {
  const navigation = useNavigation();
  const basisClassName = useIsCompact(SINGLE_ROW_MIN_WIDTH) ? "basis-2/5" : "basis-1/5";
  return (
    <View className="flex-row flex-wrap gap-2">
      {TOOLS.map(({ routeName, label, icon }) => (
        <Touchable
          className={`grow items-center gap-1.5 rounded-surface border border-border bg-surface py-3.5 ${basisClassName}`}
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
        >
          <Icon icon={icon} size={22} tone="primary" />
          <Text className="text-center" variant="label">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
