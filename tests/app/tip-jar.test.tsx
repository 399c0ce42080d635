import { act, screen } from "@testing-library/react-native";
import type { StandIns } from "../../dev/createStandIns";
import { NOW } from "../support/factories";
import {
  advanceTime,
  createOnboardedStandIns,
  launchApp,
  openTab,
  pressButton,
} from "../support/render-app";

const SMALL_TIP = "Small tip, £0.99";
const THANKS = "Thank you for the tip";
const DELAY_MS = 2000;

let standIns: StandIns;

function getTips() {
  return standIns.storage.readRecords().tips ?? [];
}

function getTipButtons(name = /^\w+ tip,/) {
  return screen.getAllByRole("button", { name });
}

async function launchSettings() {
  await launchApp(standIns);
  await openTab("Settings");
}

async function buySmallTip(outcome) {
  await launchSettings();
  standIns.billing.outcome = outcome;
  await pressButton(SMALL_TIP);
}

/** Closes the app, runs changeWhileClosed and launches again. Returns the launch's store requests. */
async function relaunchApp(changeWhileClosed?: () => void) {
  screen.unmount();
  changeWhileClosed?.();
  const earlierRequestCount = standIns.billing.requestCount;
  await launchApp(standIns);
  return standIns.billing.requestCount - earlierRequestCount;
}

beforeEach(() => {
  standIns = createOnboardedStandIns();
});

describe("prices", () => {
  it("does not contact the store before Settings opens", async () => {
    await launchApp(standIns);

    expect(standIns.billing.requestCount).toBe(0);
  });

  it("shows each tier as loading until the store answers", async () => {
    standIns.billing.delayMs = DELAY_MS;
    await launchSettings();
    expect(getTipButtons(/loading/)).toHaveLength(3);

    await advanceTime(DELAY_MS);

    expect(getTipButtons(/£/)).toHaveLength(3);
  });

  it("shows Store unavailable on every button when the store is unreachable", async () => {
    standIns.billing.outcome = "unreachable";

    await launchSettings();

    expect(
      screen.getAllByRole("button", { name: /Store unavailable/, disabled: true })
    ).toHaveLength(3);
  });

  it("loads the prices on Try again", async () => {
    standIns.billing.outcome = "unreachable";
    await launchSettings();

    standIns.billing.outcome = "success";
    await pressButton("Try again");

    expect(screen.getByRole("button", { name: SMALL_TIP })).toBeEnabled();
  });

  it("disables only the tier that the store does not know", async () => {
    standIns.config.tipProductIds = ["tip.small", "tip.unknown", "tip.large"];

    await launchSettings();

    expect(screen.getByRole("button", { name: "Medium tip, Store unavailable" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Large tip, £6.99" })).toBeEnabled();
  });
});

describe("a purchase", () => {
  it("thanks the user on success", async () => {
    await buySmallTip("success");

    expect(screen.getByText(THANKS)).toBeOnTheScreen();
  });

  it("records a Tip on success", async () => {
    await buySmallTip("success");

    expect(getTips()).toMatchObject([{ productId: "tip.small", purchasedAt: NOW.toISOString() }]);
  });

  it("finishes the transaction on success", async () => {
    await buySmallTip("success");

    expect(standIns.billing.unfinishedTransactions).toEqual([]);
  });

  it("check 12: cancelling in the store sheet shows a toast and records no Tip", async () => {
    await buySmallTip("cancel");

    expect(screen.getByText("Tip cancelled")).toBeOnTheScreen();
    expect(getTips()).toEqual([]);
  });

  it.each([
    ["fail", "The tip didn’t go through"],
    ["pending", "Your tip is awaiting approval"],
  ])("shows a toast and records no Tip on %s", async (outcome, expectedText) => {
    await buySmallTip(outcome);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getTips()).toEqual([]);
  });

  it("disables every button until it ends", async () => {
    await launchSettings();
    standIns.billing.delayMs = DELAY_MS;

    await pressButton(SMALL_TIP);
    expect(screen.getAllByRole("button", { name: /tip, £/, disabled: true })).toHaveLength(3);
    await advanceTime(2 * DELAY_MS);

    expect(screen.getAllByRole("button", { name: /tip, £/, disabled: false })).toHaveLength(3);
  });

  it.each([
    "success",
    "cancel",
    "fail",
  ])("leaves the next launch offline on %s", async (outcome) => {
    await buySmallTip(outcome);

    expect(await relaunchApp()).toBe(0);
  });

  it("stays unfinished when its Tip cannot be written", async () => {
    standIns.storage.failsWrites = true;

    await buySmallTip("success");

    expect(standIns.billing.unfinishedTransactions).toHaveLength(1);
  });
});

describe("a late purchase", () => {
  it("is recorded and finished when it is approved while the app is open", async () => {
    await buySmallTip("pending");

    act(standIns.billing.approvePendingTransactions);
    await advanceTime();

    expect(screen.getByText(THANKS)).toBeOnTheScreen();
    expect(getTips()).toHaveLength(1);
    expect(standIns.billing.unfinishedTransactions).toEqual([]);
  });

  it("is recorded at launch when it was approved while the app was closed", async () => {
    await buySmallTip("pending");

    await relaunchApp(standIns.billing.approvePendingTransactions);

    expect(getTips()).toHaveLength(1);
    expect(standIns.billing.unfinishedTransactions).toEqual([]);
  });

  it("is recorded at launch when the app was closed over the store sheet", async () => {
    jest.spyOn(standIns.billing, "purchase").mockImplementation((productId) => {
      standIns.billing.unfinishedTransactions.push({ id: "paid", productId, isPending: false });
      return new Promise(jest.fn());
    });
    await buySmallTip("success");

    await relaunchApp();

    expect(getTips()).toMatchObject([{ transactionId: "paid" }]);
  });

  it("is recorded once when the store replays it", async () => {
    jest.spyOn(standIns.billing, "finishTransaction").mockRejectedValueOnce(new Error("Offline"));
    await buySmallTip("success");

    await relaunchApp();

    expect(getTips()).toHaveLength(1);
    expect(standIns.billing.unfinishedTransactions).toEqual([]);
  });

  it("stops contacting the store at launch once it is settled", async () => {
    await buySmallTip("pending");
    await relaunchApp(standIns.billing.approvePendingTransactions);

    expect(await relaunchApp()).toBe(0);
  });

  it("stops contacting the store at launch three days after it was declined", async () => {
    await buySmallTip("pending");
    standIns.billing.unfinishedTransactions = [];

    expect(await relaunchApp(() => standIns.clock.advanceDays(2))).toBe(1);
    expect(await relaunchApp(() => standIns.clock.advanceDays(2))).toBe(1);
    expect(await relaunchApp()).toBe(0);
  });
});
