import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import House from "lucide-react-native/icons/house";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColorToken } from "@/hooks/useColorToken";
import { HomeScreen } from "@/screens/HomeScreen";
import { ProgressScreen } from "@/screens/ProgressScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import type { TabParamList } from "./routes";

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(Glyph: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Glyph color={color} size={23} /> };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const inactiveColor = useColorToken("muted-foreground");
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: inactiveColor,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: "Inter_500Medium",
          fontSize: 12,
          fontWeight: "normal",
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen component={HomeScreen} name="Home" options={createTabOptions(House)} />
      <Tabs.Screen
        component={ProgressScreen}
        name="Progress"
        options={createTabOptions(ChartNoAxesColumn)}
      />
      <Tabs.Screen
        component={SettingsScreen}
        name="Settings"
        options={createTabOptions(Settings)}
      />
    </Tabs.Navigator>
  );
}
