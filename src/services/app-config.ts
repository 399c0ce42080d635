import Constants from "expo-constants";
import type { AppConfig } from "./types";

/** Reads the values that app.config.ts embedded in the build. */
export function getAppConfig(): AppConfig {
  const { version = "unknown", extra } = Constants.expoConfig ?? {};
  return {
    version,
    feedbackAddress: extra?.feedbackAddress ?? null,
    tipProductIds: extra?.tipProductIds ?? [],
  };
}
