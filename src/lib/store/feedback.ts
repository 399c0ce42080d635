import { atom } from "jotai";
import { showToast } from "@/lib/toast";
import type { AppConfig, Mail } from "@/services/types";
import { servicesAtom } from "./services";

/** RFC 6068: every reserved character is percent-encoded, except the address's "@". */
function createFeedbackUrl({ feedbackAddress, version }: AppConfig): string {
  const recipient = (feedbackAddress ?? "").split("@").map(encodeURIComponent).join("@");
  return `mailto:${recipient}?subject=${encodeURIComponent(`Masthead ${version} feedback`)}`;
}

async function openComposer(mail: Mail, url: string): Promise<boolean> {
  if (!(await mail.canOpenURL(url))) {
    return false;
  }
  await mail.openURL(url);
  return true;
}

export const sendFeedbackAtom = atom(null, async (get): Promise<void> => {
  const { mail, config } = get(servicesAtom);
  const hasOpened = await openComposer(mail, createFeedbackUrl(config)).catch(() => false);
  if (!hasOpened) {
    const description = config.feedbackAddress ? `Write to ${config.feedbackAddress}` : undefined;
    showToast({ tone: "error", title: "No mail app available", description });
  } else if (config.feedbackAddress === null) {
    showToast({
      tone: "info",
      title: "This build has no feedback address",
      description: "The message opens with no recipient.",
    });
  }
});
