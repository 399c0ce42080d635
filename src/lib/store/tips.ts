import { differenceInHours } from "date-fns/differenceInHours";
import { atom } from "jotai";
import { readOpenPurchaseTime } from "@/lib/storage/open-purchase";
import { showToast, type ToastMessage } from "@/lib/toast";
import type { Product, PurchaseResult, Transaction } from "@/services/types";
import { saveRecordsAtom, tipsAtom } from "./records";
import { servicesAtom, writeQueueAtom } from "./services";

/** iOS lists no transaction while Ask to Buy awaits approval, and none after it is declined. */
const OPEN_PURCHASE_TIMEOUT_HOURS = 72;

const PURCHASE_MESSAGES: Record<PurchaseResult["status"], ToastMessage> = {
  success: { tone: "success", title: "Thank you for the tip", description: "Fair winds!" },
  cancelled: { tone: "info", title: "Tip cancelled", description: "You have not been charged." },
  failed: { tone: "error", title: "The tip didn’t go through", description: "Try again later." },
  pending: {
    tone: "info",
    title: "Your tip is awaiting approval",
    description: "There is nothing more to do here.",
  },
};

const productsAtom = atom<readonly Product[] | null>(null);
const activeProductIdAtom = atom<string | null>(null);
const openPurchaseTimeAtom = atom<string | null>(null);

/** Null while loading. Empty when the store is unavailable. */
export const tipProductsAtom = atom((get) => get(productsAtom));
/** The product whose purchase is in progress, or null. */
export const purchasingProductIdAtom = atom((get) => get(activeProductIdAtom));

const saveOpenPurchaseTimeAtom = atom(null, (get, set, startTime: string | null): void => {
  set(openPurchaseTimeAtom, startTime);
  get(writeQueueAtom).enqueue("openPurchase", startTime);
});

/**
 * Records a paid transaction once, and finishes it only after the Tip has been written. Resolves
 * false when the transaction remains unfinished; the store then replays it.
 */
const settleTransactionAtom = atom(
  null,
  async (get, set, { id, productId, isPending }: Transaction): Promise<boolean> => {
    if (isPending) {
      return false;
    }
    const { billing, clock } = get(servicesAtom);
    const tips = get(tipsAtom);
    if (!tips.some(({ transactionId }) => transactionId === id)) {
      const tip = { productId, purchasedAt: clock.now().toISOString(), transactionId: id };
      set(saveRecordsAtom, { tips: [...tips, tip] });
      showToast(PURCHASE_MESSAGES.success);
    }
    if (!(await get(writeQueueAtom).flush())) {
      return false;
    }
    return billing.finishTransaction(id).then(
      () => true,
      () => false
    );
  }
);

/** Settles transactions that arrived outside a purchase, and closes the open purchase if it can. */
export const settleLateTransactionsAtom = atom(
  null,
  async (get, set, transactions: readonly Transaction[]): Promise<void> => {
    const results = await Promise.all(
      transactions.map((transaction) => set(settleTransactionAtom, transaction))
    );
    const startTime = get(openPurchaseTimeAtom);
    if (startTime === null || get(activeProductIdAtom) !== null || results.includes(false)) {
      return;
    }
    const elapsedHours = differenceInHours(get(servicesAtom).clock.now(), startTime);
    if (transactions.length > 0 || elapsedHours >= OPEN_PURCHASE_TIMEOUT_HOURS) {
      set(saveOpenPurchaseTimeAtom, null);
    }
  }
);

/** An unreachable store is not reported: the next launch or visit to Settings tries again. */
const settleUnfinishedTransactionsAtom = atom(null, async (get, set): Promise<void> => {
  const { billing } = get(servicesAtom);
  const transactions = await billing.getUnfinishedTransactions().catch(() => null);
  if (transactions) {
    await set(settleLateTransactionsAtom, transactions);
  }
});

/** Runs at launch. Contacts the store only when an earlier run left a purchase open. */
export const resumeOpenPurchaseAtom = atom(null, async (get, set): Promise<void> => {
  const startTime = await readOpenPurchaseTime(get(servicesAtom).storage).catch(() => null);
  if (startTime !== null) {
    set(openPurchaseTimeAtom, startTime);
    await set(settleUnfinishedTransactionsAtom);
  }
});

/** Loads the prices unless they are already loaded, then settles any unfinished transaction. */
export const loadTipProductsAtom = atom(null, async (get, set): Promise<void> => {
  const { billing, config } = get(servicesAtom);
  if (config.tipProductIds.length === 0) {
    set(productsAtom, []);
    return;
  }
  if (!get(productsAtom)?.length) {
    set(productsAtom, null);
    set(productsAtom, await billing.getProducts(config.tipProductIds).catch(() => []));
  }
  await set(settleUnfinishedTransactionsAtom);
});

export const purchaseTipAtom = atom(null, async (get, set, productId: string): Promise<void> => {
  if (get(activeProductIdAtom) !== null) {
    return;
  }
  const { billing, clock } = get(servicesAtom);
  const earlierStartTime = get(openPurchaseTimeAtom);
  set(activeProductIdAtom, productId);
  // Written before the store sheet opens, because the app can be closed while the sheet shows.
  set(saveOpenPurchaseTimeAtom, clock.now().toISOString());
  await get(writeQueueAtom).flush();

  const result = await billing.purchase(productId);
  let isClosed = result.status !== "pending";
  if (result.status === "success") {
    isClosed = await set(settleTransactionAtom, result.transaction);
  } else {
    showToast(PURCHASE_MESSAGES[result.status]);
  }
  if (isClosed) {
    set(saveOpenPurchaseTimeAtom, earlierStartTime);
  }
  set(activeProductIdAtom, null);
});
