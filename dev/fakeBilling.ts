import type { Billing, Product, PurchaseResult, Transaction } from "@/services/types";

export const BILLING_OUTCOMES = ["success", "cancel", "fail", "pending", "unreachable"] as const;
type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const FAKE_PRODUCTS: readonly Product[] = [
  { id: "tip.small", title: "Small tip", price: "£0.99" },
  { id: "tip.medium", title: "Medium tip", price: "£2.99" },
  { id: "tip.large", title: "Large tip", price: "£6.99" },
];

export interface FakeBilling extends Billing {
  outcome: BillingOutcome;
  /** The time that each request takes. */
  delayMs: number;
  /** The number of requests that the store has received. */
  requestCount: number;
  unfinishedTransactions: Transaction[];
  /** Pays every pending transaction and reports it to the current subscribers. */
  approvePendingTransactions(): void;
}

export function createFakeBilling(outcome: BillingOutcome = "success"): FakeBilling {
  const listeners = new Set<(transaction: Transaction) => void>();

  async function sendRequest(): Promise<void> {
    billing.requestCount += 1;
    if (billing.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    }
    if (billing.outcome === "unreachable") {
      throw new Error('The store request failed: outcome is "unreachable".');
    }
  }

  function getPurchaseResult(productId: string): PurchaseResult {
    if (billing.outcome === "cancel" || billing.outcome === "fail") {
      return { status: billing.outcome === "cancel" ? "cancelled" : "failed" };
    }
    const isPending = billing.outcome === "pending";
    const transaction = { id: `${Date.now()}-${billing.requestCount}`, productId, isPending };
    billing.unfinishedTransactions.push(transaction);
    return isPending ? { status: "pending" } : { status: "success", transaction };
  }

  const billing: FakeBilling = {
    outcome,
    delayMs: 0,
    requestCount: 0,
    unfinishedTransactions: [],
    async getProducts(productIds) {
      await sendRequest();
      return FAKE_PRODUCTS.filter(({ id }) => productIds.includes(id));
    },
    purchase: (productId) =>
      sendRequest().then(
        () => getPurchaseResult(productId),
        () => ({ status: "failed" })
      ),
    async finishTransaction(transactionId) {
      await sendRequest();
      billing.unfinishedTransactions = billing.unfinishedTransactions.filter(
        ({ id }) => id !== transactionId
      );
    },
    async getUnfinishedTransactions() {
      await sendRequest();
      return [...billing.unfinishedTransactions];
    },
    subscribeToLateTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approvePendingTransactions() {
      for (const transaction of billing.unfinishedTransactions.filter((entry) => entry.isPending)) {
        transaction.isPending = false;
        for (const listener of listeners) {
          listener(transaction);
        }
      }
    },
  };
  return billing;
}
