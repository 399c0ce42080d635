import { CARDS } from "@/content/cards";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { createStandIns } from "../../../dev/createStandIns";
import { launchStore } from "../../../tests/support/launch-store";
import { SAMPLE_DATA, SAMPLE_TIME } from "../../../tests/support/sample-data";
import { examResultsAtom, resetProgressAtom, saveRecordsAtom, sessionsAtom } from "./records";
import { writeQueueAtom } from "./services";
import { selectCertificationAtom } from "./settings";

async function launchWithData(data) {
  const standIns = createStandIns({ data, now: SAMPLE_TIME });
  const store = await launchStore(standIns);
  return { store, storage: standIns.storage, flush: store.get(writeQueueAtom).flush };
}

describe("onboarding", () => {
  it("creates the Settings row", async () => {
    const { store, storage, flush } = await launchWithData({});

    store.set(selectCertificationAtom, "asa", "103");
    await flush();

    expect(storage.readRecords().settings).toEqual({
      association: "asa",
      level: "103",
      cardsPerSession: 20,
      hasLightLabels: false,
      createdAt: SAMPLE_TIME.toISOString(),
    });
  });

  it("creates a new CardProgress row for every card", async () => {
    const { store, storage, flush } = await launchWithData({});

    store.set(selectCertificationAtom, "asa", "103");
    await flush();

    const rows = Object.values(storage.readRecords().cardProgress);
    expect(rows.map(({ cardId, state }) => [cardId, state])).toEqual(
      CARDS.map(({ id }) => [id, "new"])
    );
  });

  it("keeps existing rows, including one for an unknown card", async () => {
    const { store, storage, flush } = await launchWithData({
      cardProgress: SAMPLE_DATA.cardProgress,
    });

    store.set(selectCertificationAtom, "asa", "103");
    await flush();

    expect(storage.readRecords().cardProgress).toMatchObject(SAMPLE_DATA.cardProgress);
  });
});

describe("saving", () => {
  it("writes only the records that changed", async () => {
    const { store, storage, flush } = await launchWithData(SAMPLE_DATA);
    const setItem = jest.spyOn(storage, "setItem");

    store.set(selectCertificationAtom, "rya", "day-skipper");
    await flush();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([STORAGE_KEYS.settings]);
  });

  it("keeps the latest 100 sessions", async () => {
    const { store } = await launchWithData(SAMPLE_DATA);
    const sessions = Array.from({ length: 101 }, (_, index) => ({
      ...SAMPLE_DATA.sessions[0],
      id: String(index),
    }));

    store.set(saveRecordsAtom, { sessions });

    expect(store.get(sessionsAtom)).toEqual(sessions.slice(1));
  });

  it("keeps the latest 50 exam results", async () => {
    const { store } = await launchWithData(SAMPLE_DATA);
    const examResults = Array.from({ length: 51 }, (_, index) => ({
      ...SAMPLE_DATA.examResults[0],
      durationSeconds: index,
    }));

    store.set(saveRecordsAtom, { examResults });

    expect(store.get(examResultsAtom)).toEqual(examResults.slice(1));
  });
});

describe("reset", () => {
  it("removes every key but settings and tips", async () => {
    const { store, storage } = await launchWithData(SAMPLE_DATA);
    storage.values.set(STORAGE_KEYS.backup, "{}");

    await store.set(resetProgressAtom);

    expect([...storage.values.keys()]).toEqual([STORAGE_KEYS.tips, STORAGE_KEYS.settings]);
  });

  it("discards a write that failed before it", async () => {
    const { store, storage, flush } = await launchWithData(SAMPLE_DATA);
    storage.failsWrites = true;
    store.set(saveRecordsAtom, { streak: { current: 4, best: 21, lastStudyDate: "2027-01-04" } });
    await flush();

    storage.failsWrites = false;
    await store.set(resetProgressAtom);

    expect(storage.readRecords().streak).toBeUndefined();
  });
});
