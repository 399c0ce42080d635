import { Platform } from "react-native";
import { toast } from "sonner-native";
import { announceMessage } from "./announcements";

export interface ToastMessage {
  tone: "success" | "info" | "error";
  title: string;
  description?: string;
}

/** A repeated title replaces the toast that is showing. */
export function showToast({ tone, title, description }: ToastMessage): void {
  toast[tone](title, { id: title, description });
  // TalkBack reads the toast's live region. VoiceOver has no live regions.
  if (Platform.OS === "ios") {
    announceMessage(description ? `${title}. ${description}` : title);
  }
}
