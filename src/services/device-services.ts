import AsyncStorage from "@react-native-async-storage/async-storage";
import { canOpenURL, openURL } from "expo-linking";
import { getAppConfig } from "./app-config";
import type { Services } from "./types";

/** Every service that works without a store build: all but billing. */
export const DEVICE_SERVICES: Omit<Services, "billing"> = {
  storage: AsyncStorage,
  mail: { canOpenURL, openURL },
  clock: { now: () => new Date() },
  random: Math.random,
  config: getAppConfig(),
};
