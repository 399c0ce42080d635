import { createMemoryStorage } from "../../../dev/memoryStorage";
import VERSION_1_SAMPLE from "../../../tests/fixtures/storage-version-1.json";
import { CORRUPT_TEXT, corruptRecord } from "../../../tests/support/corrupt-record";
import { SAMPLE_DATA, SAMPLE_TIME } from "../../../tests/support/sample-data";
import { readBackup } from "./backup";
import { encodeValue } from "./codec";
import { createEmptyData } from "./defaults";
import { RECORD_NAMES, STORAGE_KEYS } from "./keys";
import { loadStoredData } from "./load";

const { settings, streak, cardProgress, sessions, tips, examResults } = SAMPLE_DATA;
const [progressRow] = Object.values(cardProgress);
const EMPTY_DATA = createEmptyData(SAMPLE_TIME);

function changeRow(changes) {
  return { [progressRow.cardId]: { ...progressRow, ...changes } };
}

function changeAnswer(changes) {
  return [{ ...sessions[0], answers: [{ ...sessions[0].answers[0], ...changes }] }];
}

function loadWithRawValue(name, rawValue) {
  const storage = createMemoryStorage(SAMPLE_DATA);
  storage.values.set(STORAGE_KEYS[name], rawValue);
  return loadStoredData(storage, SAMPLE_TIME);
}

/** Onboarding with the notice, and every other record in the backup. */
function createExpectedRecovery(corruptName) {
  const backupRecords = { ...SAMPLE_DATA, [corruptName]: undefined };
  return { status: "ready", data: EMPTY_DATA, backupRecords };
}

describe("valid data", () => {
  it("opens a fresh install with empty records and no notice", async () => {
    const result = await loadStoredData(createMemoryStorage(), SAMPLE_TIME);

    expect(result).toEqual({ status: "ready", data: EMPTY_DATA, backupRecords: null });
  });

  it("opens the version 1 sample whole", async () => {
    const storage = createMemoryStorage();
    for (const [key, value] of Object.entries(VERSION_1_SAMPLE)) {
      storage.values.set(key, JSON.stringify(value));
    }

    const { data } = await loadStoredData(storage, SAMPLE_TIME);

    expect(data).toEqual({
      settings: VERSION_1_SAMPLE["masthead:settings"].data,
      cardProgress: VERSION_1_SAMPLE["masthead:card-progress"].data,
      sessions: VERSION_1_SAMPLE["masthead:sessions"].data,
      streak: VERSION_1_SAMPLE["masthead:streak"].data,
      tips: VERSION_1_SAMPLE["masthead:tips"].data,
      examResults: VERSION_1_SAMPLE["masthead:exam-results"].data,
    });
  });

  it.each(RECORD_NAMES)("uses the empty value for a missing %s key", async (name) => {
    const storage = createMemoryStorage({ ...SAMPLE_DATA, [name]: undefined });

    const { data } = await loadStoredData(storage, SAMPLE_TIME);

    expect(data).toEqual({ ...SAMPLE_DATA, [name]: EMPTY_DATA[name] });
  });
});

describe.each(RECORD_NAMES)("a corrupt %s value", (name) => {
  it.each([
    ["empty", ""],
    ["truncated", encodeValue(SAMPLE_DATA[name]).slice(0, -9)],
    ["null", "null"],
    ["unversioned", JSON.stringify(SAMPLE_DATA[name])],
    ["at version 0", JSON.stringify({ version: 0, data: SAMPLE_DATA[name] })],
    ["without data", '{"version":1}'],
    ["a string", encodeValue("text")],
    ["a list of nulls", encodeValue([null])],
  ])("gives the notice when it is %s", async (_description, rawValue) => {
    expect(await loadWithRawValue(name, rawValue)).toEqual(createExpectedRecovery(name));
  });
});

describe("an out-of-range or wrongly typed field", () => {
  it.each([
    ["cardsPerSession 4", "settings", { ...settings, cardsPerSession: 4 }],
    ["cardsPerSession 51", "settings", { ...settings, cardsPerSession: 51 }],
    ["cardsPerSession as text", "settings", { ...settings, cardsPerSession: "20" }],
    ["a level of another association", "settings", { ...settings, level: "day-skipper" }],
    ["box 6", "cardProgress", changeRow({ box: 6 })],
    ["box 1.5", "cardProgress", changeRow({ box: 1.5 })],
    ["30 February", "cardProgress", changeRow({ dueAt: "2027-02-30" })],
    ["more correct answers than attempts", "cardProgress", changeRow({ correct: 99 })],
    ["an unknown state", "cardProgress", changeRow({ state: "known" })],
    ["a row under another card's id", "cardProgress", changeRow({ cardId: "other" })],
    ["a numeric result", "sessions", changeAnswer({ correct: 1 })],
    ["an unparsable answer time", "sessions", changeAnswer({ at: "noon" })],
    ["a null answer", "sessions", [{ ...sessions[0], answers: [null] }]],
    ["a negative streak", "streak", { ...streak, current: -1 }],
    ["a numeric product id", "tips", [{ ...tips[0], productId: 7 }]],
    ["21 correct of 20", "examResults", [{ ...examResults[0], correctCount: 21 }]],
    ["an unknown exam scope", "examResults", [{ ...examResults[0], scope: "buoyage" }]],
  ])("gives the notice for %s", async (_description, name, value) => {
    expect(await loadWithRawValue(name, encodeValue(value))).toEqual(createExpectedRecovery(name));
  });
});

describe("corrupt data", () => {
  function createCorruptStorage() {
    const storage = createMemoryStorage(SAMPLE_DATA);
    corruptRecord(storage, "streak");
    return storage;
  }

  it("leaves only the backup key", async () => {
    const storage = createCorruptStorage();

    await loadStoredData(storage, SAMPLE_TIME);

    expect([...storage.values.keys()]).toEqual([STORAGE_KEYS.backup]);
  });

  it("keeps the corrupt text in the backup", async () => {
    const storage = createCorruptStorage();

    await loadStoredData(storage, SAMPLE_TIME);

    expect((await readBackup(storage)).streak).toBe(CORRUPT_TEXT);
  });

  it("clears nothing when the backup cannot be written", async () => {
    const storage = createCorruptStorage();
    const expectedValues = new Map(storage.values);
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("The disk is full."));

    expect(await loadStoredData(storage, SAMPLE_TIME)).toEqual({ status: "storage-error" });
    expect(storage.values).toEqual(expectedValues);
  });

  it("gives the notice with nothing to restore when the backup is itself corrupt", async () => {
    const storage = createMemoryStorage();
    corruptRecord(storage, "backup");

    expect((await loadStoredData(storage, SAMPLE_TIME)).backupRecords).toEqual({});
  });
});

describe("data that cannot be opened", () => {
  it("changes nothing when a read throws", async () => {
    const storage = Object.assign(createMemoryStorage(SAMPLE_DATA), { failsReads: true });

    expect(await loadStoredData(storage, SAMPLE_TIME)).toEqual({ status: "storage-error" });
    expect(storage.readRecords()).toEqual(SAMPLE_DATA);
  });

  it("changes nothing when one record has a newer version, even beside a corrupt one", async () => {
    const storage = createMemoryStorage(SAMPLE_DATA);
    storage.values.set(STORAGE_KEYS.sessions, '{"version":2,"data":"a new format"}');
    corruptRecord(storage, "streak");
    const expectedValues = new Map(storage.values);

    expect(await loadStoredData(storage, SAMPLE_TIME)).toEqual({ status: "newer-version" });
    expect(storage.values).toEqual(expectedValues);
  });
});
