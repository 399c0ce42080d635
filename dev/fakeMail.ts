import type { Mail } from "@/services/types";

export interface FakeMail extends Mail {
  /** With "no-app", canOpenURL resolves false. With "open-fails", openURL rejects. */
  outcome: "success" | "no-app" | "open-fails";
  readonly openedUrls: string[];
}

export function createFakeMail(): FakeMail {
  const mail: FakeMail = {
    outcome: "success",
    openedUrls: [],
    canOpenURL: () => Promise.resolve(mail.outcome !== "no-app"),
    openURL(url) {
      if (mail.outcome !== "success") {
        return Promise.reject(new Error(`Cannot open "${url}": outcome is "${mail.outcome}".`));
      }
      mail.openedUrls.push(url);
      return Promise.resolve(true);
    },
  };
  return mail;
}
