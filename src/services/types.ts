import type { RandomSource } from "@/lib/study/types";

/** The subset of AsyncStorage that the app calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Product {
  id: string;
  title: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export interface Transaction {
  id: string;
  productId: string;
  /** True while the payment awaits approval. A pending transaction must not be finished. */
  isPending: boolean;
}

export type PurchaseResult =
  | { status: "success"; transaction: Transaction }
  | { status: "cancelled" | "failed" | "pending" };

export interface Billing {
  /** Omits ids that the store does not know. Rejects when the store is unreachable. */
  getProducts(productIds: readonly string[]): Promise<Product[]>;
  /** Never rejects. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Consumes a paid transaction. The store replays it until this call succeeds. */
  finishTransaction(transactionId: string): Promise<void>;
  getUnfinishedTransactions(): Promise<Transaction[]>;
  /**
   * Reports paid transactions that no purchase() call is awaiting, and returns the function that
   * unsubscribes. Subscribing does not contact the store.
   */
  subscribeToLateTransactions(listener: (transaction: Transaction) => void): () => void;
}

/** The subset of expo-linking that opens the mail composer. */
export interface Mail {
  canOpenURL(url: string): Promise<boolean>;
  openURL(url: string): Promise<unknown>;
}

export interface Clock {
  now(): Date;
}

export interface AppConfig {
  version: string;
  /** Null when the build was configured without an address. */
  feedbackAddress: string | null;
  /** In ascending order of price. Empty when the build was configured without products. */
  tipProductIds: readonly string[];
}

export interface Services {
  storage: KeyValueStorage;
  billing: Billing;
  mail: Mail;
  clock: Clock;
  random: RandomSource;
  config: AppConfig;
}
