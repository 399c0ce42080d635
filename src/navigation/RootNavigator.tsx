import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useMemo } from "react";
import { useColorScheme } from "react-native";
import { useColorToken } from "@/hooks/useColorToken";
import { useTodayRefresh } from "@/hooks/useTodayRefresh";
import { useSettings } from "@/lib/store/settings";
import { AboutScreen } from "@/screens/AboutScreen";
import { CategoryScreen } from "@/screens/CategoryScreen";
import { CertificationScreen } from "@/screens/CertificationScreen";
import { ExamResultScreen } from "@/screens/ExamResultScreen";
import { ExamScreen } from "@/screens/ExamScreen";
import { ExamSetupScreen } from "@/screens/ExamSetupScreen";
import { IdentifyScreen } from "@/screens/IdentifyScreen";
import { LookAlikesScreen } from "@/screens/LookAlikesScreen";
import { OnboardingScreen } from "@/screens/OnboardingScreen";
import { RuleScreen } from "@/screens/RuleScreen";
import { RulesScreen } from "@/screens/RulesScreen";
import { SessionScreen } from "@/screens/SessionScreen";
import { SummaryScreen } from "@/screens/SummaryScreen";
import { VesselScreen } from "@/screens/VesselScreen";
import { VesselsScreen } from "@/screens/VesselsScreen";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

/** The back-swipe is off so that it cannot take over a drag on the artwork. */
const QUESTION_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade_from_bottom",
  gestureEnabled: false,
};

/** The back-swipe starts only at the edge, so that it cannot take over a drag on the artwork. */
const VIEWER_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const background = useColorToken("background");
  const card = useColorToken("surface");
  const border = useColorToken("border");
  const primary = useColorToken("primary");
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background, card, border, primary } }),
    [baseTheme, background, card, border, primary]
  );
}

export function RootNavigator(): ReactElement {
  const isOnboarding = useSettings().association === null;
  const theme = useNavigationTheme();
  useTodayRefresh();
  return (
    <NavigationContainer documentTitle={{ enabled: false }} theme={theme}>
      <StatusBar style={isOnboarding ? "light" : "auto"} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarding ? (
          <Stack.Screen component={OnboardingScreen} name="Onboarding" />
        ) : (
          <>
            <Stack.Screen component={TabNavigator} name="Tabs" options={{ animation: "fade" }} />
            <Stack.Screen component={SessionScreen} name="Session" options={QUESTION_OPTIONS} />
            <Stack.Screen
              component={SummaryScreen}
              name="Summary"
              options={{ animation: "fade" }}
            />
            <Stack.Screen component={CategoryScreen} name="Category" />
            <Stack.Screen component={CertificationScreen} name="Certification" />
            <Stack.Screen component={AboutScreen} name="About" />
            <Stack.Screen component={ExamSetupScreen} name="ExamSetup" />
            <Stack.Screen component={ExamScreen} name="Exam" options={QUESTION_OPTIONS} />
            <Stack.Screen
              component={ExamResultScreen}
              name="ExamResult"
              options={{ animation: "fade" }}
            />
            <Stack.Screen component={VesselsScreen} name="Vessels" />
            <Stack.Screen component={VesselScreen} name="Vessel" options={VIEWER_OPTIONS} />
            <Stack.Screen component={LookAlikesScreen} name="LookAlikes" />
            <Stack.Screen component={IdentifyScreen} name="Identify" />
            <Stack.Screen component={RulesScreen} name="Rules" />
            <Stack.Screen component={RuleScreen} name="Rule" />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
