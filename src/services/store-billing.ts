import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from "expo-iap";
import { Platform } from "react-native";
import type { Billing, PurchaseResult, Transaction } from "./types";

interface PurchaseRequest {
  productId: string;
  resolve(result: PurchaseResult): void;
}

function getErrorResult(errorCode: ErrorCode | undefined): PurchaseResult {
  if (errorCode === ErrorCode.UserCancelled) {
    return { status: "cancelled" };
  }
  const isPending = errorCode === ErrorCode.DeferredPayment || errorCode === ErrorCode.Pending;
  return { status: isPending ? "pending" : "failed" };
}

/** Billing through the App Store or Google Play. Nothing contacts the store before the first call. */
export function createStoreBilling(): Billing {
  const unfinishedPurchases = new Map<string, Purchase>();
  const lateListeners = new Set<(transaction: Transaction) => void>();
  let activeRequest: PurchaseRequest | null = null;
  let hasStoreListeners = false;

  function registerPurchase(purchase: Purchase): Transaction {
    unfinishedPurchases.set(purchase.id, purchase);
    const isPending = purchase.purchaseState !== "purchased";
    return { id: purchase.id, productId: purchase.productId, isPending };
  }

  function resolveActiveRequest(result: PurchaseResult): void {
    activeRequest?.resolve(result);
    activeRequest = null;
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    const transaction = registerPurchase(purchase);
    if (activeRequest?.productId === transaction.productId) {
      resolveActiveRequest(
        transaction.isPending ? { status: "pending" } : { status: "success", transaction }
      );
    } else if (!transaction.isPending) {
      for (const listener of lateListeners) {
        listener(transaction);
      }
    }
  }

  /** The listeners precede initConnection, which can replay unfinished transactions. */
  async function connectToStore(): Promise<void> {
    if (!hasStoreListeners) {
      purchaseUpdatedListener(handlePurchaseUpdate);
      purchaseErrorListener(({ code }) => resolveActiveRequest(getErrorResult(code)));
      hasStoreListeners = true;
    }
    if (!(await initConnection())) {
      throw new Error("The store is unavailable: initConnection resolved false.");
    }
  }

  /** The outcome arrives through a listener. requestPurchase can also reject, with or without one. */
  async function sendPurchaseRequest(request: PurchaseRequest): Promise<void> {
    await connectToStore();
    activeRequest = request;
    await requestPurchase({
      type: "in-app",
      request: { apple: { sku: request.productId }, google: { skus: [request.productId] } },
    });
  }

  return {
    async getProducts(productIds) {
      await connectToStore();
      const products = (await fetchProducts({ skus: [...productIds], type: "in-app" })) ?? [];
      return products.map(({ id, title, displayPrice }) => ({ id, title, price: displayPrice }));
    },

    purchase: (productId) =>
      new Promise((resolve) => {
        const request = { productId, resolve };
        sendPurchaseRequest(request).catch((error: { code?: ErrorCode }) => {
          if (activeRequest === request) {
            activeRequest = null;
          }
          resolve(getErrorResult(error.code));
        });
      }),

    async finishTransaction(transactionId) {
      const purchase = unfinishedPurchases.get(transactionId);
      if (purchase) {
        await finishTransaction({ purchase, isConsumable: true });
        unfinishedPurchases.delete(transactionId);
      }
    },

    async getUnfinishedTransactions() {
      await connectToStore();
      const purchases = await (Platform.OS === "ios"
        ? getPendingTransactionsIOS()
        : getAvailablePurchases());
      return purchases.map(registerPurchase);
    },

    subscribeToLateTransactions(listener) {
      lateListeners.add(listener);
      return () => lateListeners.delete(listener);
    },
  };
}
