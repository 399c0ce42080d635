import { assert, asyncProperty, integer } from "fast-check";
import { RECORD_NAMES, STORAGE_KEYS } from "@/lib/storage/keys";
import { createStandIns, type StandIns } from "../../../dev/createStandIns";
import { corruptRecord } from "../../../tests/support/corrupt-record";
import { launchStore } from "../../../tests/support/launch-store";
import { SAMPLE_DATA, SAMPLE_TIME } from "../../../tests/support/sample-data";
import { cardProgressAtom, loadRecordsAtom, loadStatusAtom, resetProgressAtom } from "./records";
import { recoveryStateAtom, restoreBackupAtom } from "./recovery";
import { writeQueueAtom } from "./services";
import {
  activeSessionAtom,
  advanceSessionAtom,
  answerQuestionAtom,
  startSessionAtom,
} from "./session";
import { selectCertificationAtom } from "./settings";

interface StorageCall {
  method: string;
  key: string;
  hasFailed: boolean;
}

const ANSWER_COUNT = 4;
const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 5 };

function sumAttempts(rows = {}) {
  return Object.values(rows).reduce((sum, row) => sum + row.attempts, 0);
}

/** Returns services whose storage rejects every call for which isFaulty(callIndex) is true. */
function injectFaults(standIns, isFaulty) {
  const calls: StorageCall[] = [];
  const wrapMethod = (method) => (key, value) => {
    const hasFailed = isFaulty(calls.length);
    calls.push({ method, key, hasFailed });
    return hasFailed
      ? Promise.reject(new Error("Injected fault"))
      : standIns.storage[method](key, value);
  };
  const methods = ["getItem", "setItem", "removeItem"].map((name) => [name, wrapMethod(name)]);
  return { services: { ...standIns, storage: Object.fromEntries(methods) }, calls };
}

/** Launches, presses Try again once if the load fails, then runs each step and lets it write. */
async function runSteps(services, steps) {
  const store = await launchStore(services);
  if (store.get(loadStatusAtom) !== "ready" && (await store.set(loadRecordsAtom)) !== "ready") {
    return;
  }
  for (const runStep of steps) {
    await runStep(store, services);
    await store.get(writeQueueAtom).flush();
  }
  // The app goes to the background.
  await store.get(writeQueueAtom).flush();
}

function completeOnboarding(store) {
  store.set(selectCertificationAtom, "rya", "day-skipper");
  store.set(startSessionAtom, "due");
}

function answerCard(store, { random }) {
  const { card } = store.get(activeSessionAtom).question;
  store.set(answerQuestionAtom, random() < 0.6 ? card.answerTermKey : card.distractorTermKeys[0]);
  store.set(advanceSessionAtom);
}

function resetProgress(store) {
  return store.set(resetProgressAtom);
}

function restoreBackup(store) {
  return store.set(restoreBackupAtom);
}

const STUDY_STEPS = [completeOnboarding, ...new Array(ANSWER_COUNT).fill(answerCard)];

const FAULTS = {
  failOneCall: (faultIndex) => (callIndex) => callIndex === faultIndex,
  stopApp: (faultIndex) => (callIndex) => callIndex >= faultIndex,
};

/** Runs `steps` once for each storage call, with the fault at that call. Returns every run. */
async function runWithEachFault(createInitialState, steps, createFault) {
  const runs: { standIns: StandIns; calls: StorageCall[] }[] = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const standIns = createInitialState();
    const { services, calls } = injectFaults(standIns, createFault(faultIndex));
    await runSteps(services, steps);
    if (faultIndex >= calls.length) {
      return { faultyRuns: runs, expectedValues: standIns.storage.values };
    }
    runs.push({ standIns, calls });
  }
}

function createFreshInstall(randomSeed) {
  return () => createStandIns({ now: SAMPLE_TIME, randomSeed });
}

function createUsedInstall() {
  return createStandIns({ now: SAMPLE_TIME, data: SAMPLE_DATA });
}

it.each([
  ["onboarding and answers", STUDY_STEPS],
  ["a reset", [...STUDY_STEPS, resetProgress]],
])("stores the same values after %s when any one storage call fails", (_description, steps) =>
  assert(
    asyncProperty(integer(), async (seed) => {
      const result = await runWithEachFault(createFreshInstall(seed), steps, FAULTS.failOneCall);

      expect(result.faultyRuns.length).toBeGreaterThan(RECORD_NAMES.length + 2 * ANSWER_COUNT);
      for (const { standIns } of result.faultyRuns) {
        expect(standIns.storage.values).toEqual(result.expectedValues);
      }
    }),
    PROPERTY_OPTIONS
  ));

it("opens with every written answer when the app stops between any two writes", () =>
  assert(
    asyncProperty(integer(), async (seed) => {
      const result = await runWithEachFault(createFreshInstall(seed), STUDY_STEPS, FAULTS.stopApp);

      expect(result.faultyRuns).not.toHaveLength(0);
      for (const { standIns, calls } of result.faultyRuns) {
        const progressWrites = calls.filter(
          ({ method, key, hasFailed }) =>
            method === "setItem" && key === STORAGE_KEYS.cardProgress && !hasFailed
        );
        // The first write is onboarding's.
        const expectedAnswerCount = Math.max(progressWrites.length - 1, 0);
        const store = await launchStore(standIns);

        expect(store.get(loadStatusAtom)).toBe("ready");
        expect(store.get(recoveryStateAtom)).toBe("none");
        expect(sumAttempts(store.get(cardProgressAtom))).toBe(expectedAnswerCount);
      }
    }),
    PROPERTY_OPTIONS
  ));

it("opens with its settings and tips when the app stops at any point of a reset", async () => {
  const { faultyRuns } = await runWithEachFault(createUsedInstall, [resetProgress], FAULTS.stopApp);

  expect(faultyRuns).not.toHaveLength(0);
  for (const { standIns } of faultyRuns) {
    const store = await launchStore(standIns);

    expect(store.get(loadStatusAtom)).toBe("ready");
    expect(standIns.storage.readRecords()).toMatchObject({
      settings: SAMPLE_DATA.settings,
      tips: SAMPLE_DATA.tips,
    });
  }
});

describe.each(Object.keys(FAULTS))("recovery from corruption under %s", (faultName) => {
  it.each(
    RECORD_NAMES.filter((name) => name !== "cardProgress")
  )("loses no valid record when %s is corrupt", async (corruptName) => {
    const createCorruptInstall = () => {
      const standIns = createUsedInstall();
      corruptRecord(standIns.storage, corruptName);
      return standIns;
    };
    const result = await runWithEachFault(createCorruptInstall, [restoreBackup], FAULTS[faultName]);

    expect(result.faultyRuns).not.toHaveLength(0);
    for (const { standIns } of result.faultyRuns) {
      await runSteps(standIns, [restoreBackup]);

      expect(standIns.storage.readRecords()).toEqual({ ...SAMPLE_DATA, [corruptName]: undefined });
    }
  });
});
