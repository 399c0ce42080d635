import { screen } from "@testing-library/react-native";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { createStandIns, type StandIns } from "../../dev/createStandIns";
import { corruptRecord } from "../support/corrupt-record";
import { createSettings, NOW, TODAY } from "../support/factories";
import {
  advanceTime,
  changeAppState,
  launchApp,
  openTab,
  pressButton,
  pressText,
} from "../support/render-app";
import { SAMPLE_DATA } from "../support/sample-data";
import { answerCard } from "../support/session";

const WRITE_FAILURE = "Couldn’t save your progress";
const CORRUPTION_NOTICE = "Some saved data was damaged";
const DATA = {
  settings: createSettings(),
  cardProgress: SAMPLE_DATA.cardProgress,
  streak: { current: 6, best: 9, lastStudyDate: TODAY },
};

let standIns: StandIns;

function getStoredAnswers() {
  return (standIns.storage.readRecords().sessions ?? []).flatMap(({ answers }) => answers);
}

beforeEach(() => {
  standIns = createStandIns({ data: DATA, now: NOW });
});

describe("a failed write", () => {
  async function answerWithFailingWrites() {
    await launchApp(standIns);
    standIns.storage.failsWrites = true;
    await pressButton("Start session");
    await answerCard(true);
  }

  it("shows one toast for a run of failures", async () => {
    await answerWithFailingWrites();
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    await advanceTime(10_000);

    await pressButton("Next");
    await answerCard(true);

    expect(screen.queryByText(WRITE_FAILURE)).toBeNull();
  });

  it("is retried on the next answer", async () => {
    await answerWithFailingWrites();
    standIns.storage.failsWrites = false;

    await pressButton("Next");
    await answerCard(true);

    expect(getStoredAnswers()).toHaveLength(2);
  });

  it("is retried when the app goes to the background", async () => {
    await answerWithFailingWrites();
    standIns.storage.failsWrites = false;

    await changeAppState("background");

    expect(getStoredAnswers()).toHaveLength(1);
  });
});

describe("a failed read", () => {
  beforeEach(async () => {
    standIns.storage.failsReads = true;
    await launchApp(standIns);
  });

  it("shows the retry screen and leaves the data unchanged", () => {
    expect(screen.getByText("Couldn’t open your progress")).toBeOnTheScreen();
    expect(standIns.storage.readRecords()).toEqual(DATA);
  });

  it("says so when the retry fails too", async () => {
    await pressButton("Try again");

    expect(screen.getByText("Still can’t open your progress")).toBeOnTheScreen();
  });

  it("opens Home with the data when the retry succeeds", async () => {
    standIns.storage.failsReads = false;

    await pressButton("Try again");

    expect(screen.getByText("6 days")).toBeOnTheScreen();
  });
});

it("asks for an update and writes nothing when the data has a newer version", async () => {
  standIns.storage.values.set(STORAGE_KEYS.sessions, '{"version":2,"data":[]}');
  const expectedValues = new Map(standIns.storage.values);

  await launchApp(standIns);

  expect(screen.getByText("Masthead needs an update")).toBeOnTheScreen();
  expect(standIns.storage.values).toEqual(expectedValues);
});

describe("corrupt data", () => {
  function launchWithCorruptRecord(name) {
    corruptRecord(standIns.storage, name);
    return launchApp(standIns);
  }

  it("opens onboarding with the notice", async () => {
    await launchWithCorruptRecord("sessions");

    expect(screen.getByText(CORRUPTION_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText("Royal Yachting Association")).toBeOnTheScreen();
  });

  it("opens Home with the earlier data after Restore progress", async () => {
    await launchWithCorruptRecord("sessions");

    await pressButton("Restore progress");

    expect(screen.getByText("6 days")).toBeOnTheScreen();
    expect(standIns.storage.readRecords()).toEqual(DATA);
  });

  it("asks for the course again after a restore when settings were corrupt", async () => {
    await launchWithCorruptRecord("settings");

    await pressButton("Restore progress");
    expect(screen.getByText("Progress restored")).toBeOnTheScreen();
    await pressText("Royal Yachting Association");
    await pressText("Day Skipper");

    expect(standIns.storage.readRecords().cardProgress).toMatchObject(DATA.cardProgress);
  });

  it("offers no restore when the card progress is corrupt", async () => {
    await launchWithCorruptRecord("cardProgress");

    expect(screen.getByText(CORRUPTION_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText("Restore progress")).toBeNull();
  });
});

describe("the error boundary", () => {
  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(jest.fn());
    Object.defineProperty(standIns.config, "version", {
      get() {
        throw new Error("Injected render error");
      },
    });
    await launchApp(standIns);
    await openTab("Settings");
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it("replaces a screen that throws", async () => {
    await pressButton("About");

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  it("returns to Home with changes that were not yet written", async () => {
    standIns.storage.failsWrites = true;
    await pressButton("More cards");
    await pressButton("About");

    await pressButton("Back to Home");

    expect(screen.getByLabelText(/^25 cards due/)).toBeOnTheScreen();
  });
});
