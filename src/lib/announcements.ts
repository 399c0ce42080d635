import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader speak `message` in full. VoiceOver cuts a plain announcement off when focus moves. */
export function announceMessage(message: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
      priority: "high",
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
