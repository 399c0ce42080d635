import { ErrorCode } from "expo-iap";
import { Platform } from "react-native";
import { createStoreBilling } from "./store-billing";
import type { Billing } from "./types";

// Only the native module is replaced, so expo-iap's own JavaScript runs in these tests.
const mockListeners = new Map();
const mockNativeModule = {
  addListener: (eventName, listener) => mockListeners.set(eventName, listener),
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  consumePurchaseAndroid: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  getAvailableItems: jest.fn(),
};
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  return {
    ...core,
    requireNativeModule: (name) =>
      name === "ExpoIap" ? mockNativeModule : core.requireNativeModule(name),
  };
});

const IS_IOS = Platform.OS === "ios";
const PRODUCT_ID = "tip.small";
const nativeFinishMock = IS_IOS
  ? mockNativeModule.finishTransaction
  : mockNativeModule.consumePurchaseAndroid;
const nativeListMock = IS_IOS
  ? mockNativeModule.getPendingTransactionsIOS
  : mockNativeModule.getAvailableItems;

let billing: Billing;
let purchaseCount = 0;

/** Each purchase has a new id, because expo-iap drops a repeated iOS transaction. */
function createPurchase(overrides = {}) {
  purchaseCount += 1;
  const id = `transaction-${purchaseCount}`;
  return {
    id,
    transactionId: id,
    productId: PRODUCT_ID,
    purchaseState: "purchased",
    purchaseToken: `token-${purchaseCount}`,
    store: IS_IOS ? "apple" : "google",
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: 1_799_000_000_000,
    ...overrides,
  };
}

function emitPurchase(purchase) {
  return mockListeners.get("purchase-updated")(purchase);
}

function emitError(code) {
  return mockListeners.get("purchase-error")({ code, message: code });
}

/** Starts a purchase; the store calls emitOutcome after requestPurchase has resolved. */
function purchaseWithOutcome(emitOutcome) {
  mockNativeModule.requestPurchase.mockImplementationOnce(() => {
    setTimeout(emitOutcome, 0);
    return Promise.resolve(null);
  });
  return billing.purchase(PRODUCT_ID);
}

beforeEach(() => {
  for (const method of Object.values(mockNativeModule).filter(jest.isMockFunction)) {
    method.mockReset();
  }
  mockListeners.clear();
  mockNativeModule.initConnection.mockResolvedValue(true);
  billing = createStoreBilling();
});

describe("connecting", () => {
  it("does not contact the store on creation or subscription", () => {
    billing.subscribeToLateTransactions(jest.fn());

    expect(mockNativeModule.initConnection).not.toHaveBeenCalled();
  });

  it("reports a transaction that the store replays during initConnection", async () => {
    const listener = jest.fn();
    const purchase = createPurchase();
    billing.subscribeToLateTransactions(listener);
    nativeListMock.mockResolvedValue([]);
    mockNativeModule.initConnection.mockImplementation(() => {
      emitPurchase(purchase);
      return Promise.resolve(true);
    });

    await billing.getUnfinishedTransactions();

    expect(listener).toHaveBeenCalledWith({
      id: purchase.id,
      productId: PRODUCT_ID,
      isPending: false,
    });
  });
});

describe("getProducts", () => {
  it("returns the store's price and omits an id that the store does not know", async () => {
    mockNativeModule.fetchProducts.mockResolvedValue([
      { id: PRODUCT_ID, title: "Small tip", displayPrice: "0,99 €", platform: Platform.OS },
    ]);

    expect(await billing.getProducts([PRODUCT_ID, "tip.unknown"])).toEqual([
      { id: PRODUCT_ID, title: "Small tip", price: "0,99 €" },
    ]);
  });

  it("rejects when initConnection resolves false", async () => {
    mockNativeModule.initConnection.mockResolvedValue(false);

    await expect(billing.getProducts([PRODUCT_ID])).rejects.toThrow("initConnection");
  });

  it("connects again after a failed connection", async () => {
    mockNativeModule.initConnection.mockRejectedValueOnce(new Error("Offline"));
    mockNativeModule.fetchProducts.mockResolvedValue([]);

    await expect(billing.getProducts([PRODUCT_ID])).rejects.toThrow("Offline");
    await expect(billing.getProducts([PRODUCT_ID])).resolves.toEqual([]);
  });
});

describe("purchase", () => {
  it("resolves success with a transaction that is not yet finished", async () => {
    const purchase = createPurchase();

    expect(await purchaseWithOutcome(() => emitPurchase(purchase))).toEqual({
      status: "success",
      transaction: { id: purchase.id, productId: PRODUCT_ID, isPending: false },
    });
    expect(nativeFinishMock).not.toHaveBeenCalled();
  });

  it("resolves pending for a purchase in the pending state", async () => {
    const purchase = createPurchase({ purchaseState: "pending" });

    expect(await purchaseWithOutcome(() => emitPurchase(purchase))).toEqual({ status: "pending" });
  });

  describe.each([
    [ErrorCode.UserCancelled, "cancelled"],
    [ErrorCode.DeferredPayment, "pending"],
    [ErrorCode.Pending, "pending"],
    [ErrorCode.NetworkError, "failed"],
    [ErrorCode.AlreadyOwned, "failed"],
  ])("with the error %s", (code, status) => {
    it(`resolves ${status} when the listener reports it`, async () => {
      expect(await purchaseWithOutcome(() => emitError(code))).toEqual({ status });
    });

    it(`resolves ${status} when requestPurchase rejects with it`, async () => {
      mockNativeModule.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));

      expect(await billing.purchase(PRODUCT_ID)).toEqual({ status });
    });
  });

  it("resolves failed when the store is unreachable", async () => {
    mockNativeModule.initConnection.mockRejectedValue(new Error("Offline"));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ status: "failed" });
  });

  it("is not resolved by a replayed purchase of another product", async () => {
    const result = await purchaseWithOutcome(() => {
      emitPurchase(createPurchase({ productId: "tip.large" }));
      emitError(ErrorCode.UserCancelled);
    });

    expect(result).toEqual({ status: "cancelled" });
  });

  it("reports a deferred purchase to subscribers once it is paid", async () => {
    const listener = jest.fn();
    billing.subscribeToLateTransactions(listener);
    await purchaseWithOutcome(() => emitError(ErrorCode.DeferredPayment));

    emitPurchase(createPurchase({ purchaseState: "pending" }));
    emitPurchase(createPurchase());

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ isPending: false })]]);
  });
});

describe("unfinished transactions", () => {
  it("lists paid and pending transactions from an earlier launch", async () => {
    nativeListMock.mockResolvedValue([
      createPurchase(),
      createPurchase({ purchaseState: "pending" }),
    ]);

    const transactions = await billing.getUnfinishedTransactions();

    expect(transactions.map(({ isPending }) => isPending)).toEqual([false, true]);
  });

  it("finishes a transaction as a consumable, once", async () => {
    const purchase = createPurchase();
    await purchaseWithOutcome(() => emitPurchase(purchase));

    await billing.finishTransaction(purchase.id);
    await billing.finishTransaction(purchase.id);

    expect(nativeFinishMock.mock.calls).toEqual([
      IS_IOS ? [purchase, true] : [purchase.purchaseToken],
    ]);
  });

  it("can finish a transaction again after a failure", async () => {
    const purchase = createPurchase();
    await purchaseWithOutcome(() => emitPurchase(purchase));
    nativeFinishMock.mockRejectedValueOnce(new Error("Offline"));

    await expect(billing.finishTransaction(purchase.id)).rejects.toThrow("Offline");
    await billing.finishTransaction(purchase.id);

    expect(nativeFinishMock).toHaveBeenCalledTimes(2);
  });
});
