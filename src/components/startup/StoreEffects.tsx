import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import { servicesAtom, writeQueueAtom } from "@/lib/store/services";
import { resumeOpenPurchaseAtom, settleLateTransactionsAtom } from "@/lib/store/tips";
import { showToast } from "@/lib/toast";

function showWriteFailure(): void {
  showToast({
    tone: "error",
    title: "Couldn’t save your progress",
    description: "Masthead will keep trying. Check that your phone has free space.",
  });
}

/** Connects the loaded store to the events that arrive from outside React. Renders nothing. */
export function StoreEffects(): null {
  const { billing } = useAtomValue(servicesAtom);
  const writeQueue = useAtomValue(writeQueueAtom);
  const resumeOpenPurchase = useSetAtom(resumeOpenPurchaseAtom);
  const settleLateTransactions = useSetAtom(settleLateTransactionsAtom);

  useEffect(() => writeQueue.subscribeToFailures(showWriteFailure), [writeQueue]);

  useEffect(() => {
    // Flushing on every change also retries a failed write after the user has freed space.
    const subscription = AppState.addEventListener("change", () => writeQueue.flush());
    return () => subscription.remove();
  }, [writeQueue]);

  useEffect(() => {
    resumeOpenPurchase();
    return billing.subscribeToLateTransactions((transaction) =>
      settleLateTransactions([transaction])
    );
  }, [billing, resumeOpenPurchase, settleLateTransactions]);

  return null;
}
