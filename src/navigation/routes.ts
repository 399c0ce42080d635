import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CategoryId } from "@/content/types";
import type { TimeOfDay, VesselScene } from "@/lib/colregs/types";

// biome-ignore lint/style/useConsistentTypeDefinitions: a parameter list needs the implicit index signature of a type alias.
export type TabParamList = {
  Home: undefined;
  Progress: undefined;
  Settings: undefined;
};

// biome-ignore lint/style/useConsistentTypeDefinitions: as for TabParamList.
export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Session: undefined;
  Summary: undefined;
  Category: { categoryId: CategoryId };
  ExamSetup: { categoryId: CategoryId } | undefined;
  Exam: undefined;
  ExamResult: undefined;
  Certification: undefined;
  About: undefined;
  Vessels: undefined;
  Vessel: { configurationId: string; bearingDegrees?: number; timeOfDay?: TimeOfDay };
  LookAlikes: { scene: VesselScene };
  Identify: undefined;
  Rules: undefined;
  Rule: { ruleId: string };
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  // biome-ignore lint/style/noNamespace: React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
