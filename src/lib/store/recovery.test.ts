import { createStandIns, type StandIns } from "../../../dev/createStandIns";
import { corruptRecord } from "../../../tests/support/corrupt-record";
import { launchStore } from "../../../tests/support/launch-store";
import { SAMPLE_DATA, SAMPLE_TIME } from "../../../tests/support/sample-data";
import { cardProgressAtom, saveRecordsAtom, settingsAtom } from "./records";
import { recoveryStateAtom, restoreBackupAtom } from "./recovery";
import { writeQueueAtom } from "./services";
import { selectCertificationAtom } from "./settings";

let standIns: StandIns;

beforeEach(() => {
  standIns = createStandIns({ data: SAMPLE_DATA, now: SAMPLE_TIME });
});

function launchWithCorruptRecord(name) {
  corruptRecord(standIns.storage, name);
  return launchStore(standIns);
}

async function completeOnboarding(store) {
  store.set(selectCertificationAtom, "rya", "day-skipper");
  await store.get(writeQueueAtom).flush();
}

it("restores every valid record", async () => {
  const store = await launchWithCorruptRecord("sessions");

  store.set(restoreBackupAtom);
  await store.get(writeQueueAtom).flush();

  expect(standIns.storage.readRecords()).toEqual({ ...SAMPLE_DATA, sessions: undefined });
});

it("offers no restore when cardProgress is the corrupt record", async () => {
  const store = await launchWithCorruptRecord("cardProgress");

  expect(store.get(recoveryStateAtom)).toBe("unrestorable");
});

it("stays in onboarding after a restore without valid settings", async () => {
  const store = await launchWithCorruptRecord("settings");

  store.set(restoreBackupAtom);

  expect(store.get(recoveryStateAtom)).toBe("restored");
  expect(store.get(settingsAtom).association).toBeNull();
});

it("offers the restore again when the app closes during onboarding", async () => {
  await launchWithCorruptRecord("sessions");

  const store = await launchStore(standIns);

  expect(store.get(recoveryStateAtom)).toBe("restorable");
});

it("gives no notice once onboarding is complete", async () => {
  await completeOnboarding(await launchWithCorruptRecord("sessions"));

  const store = await launchStore(standIns);

  expect(store.get(recoveryStateAtom)).toBe("none");
});

describe("when corruption recurs", () => {
  it("keeps the earlier valid cardProgress in place of a corrupt one", async () => {
    await completeOnboarding(await launchWithCorruptRecord("sessions"));
    const store = await launchWithCorruptRecord("cardProgress");

    store.set(restoreBackupAtom);

    expect(store.get(cardProgressAtom)).toEqual(SAMPLE_DATA.cardProgress);
  });

  it("keeps, for each card, the row with more attempts", async () => {
    const [olderRow, replacedRow] = Object.values(SAMPLE_DATA.cardProgress);
    const newerRow = { ...replacedRow, attempts: replacedRow.attempts + 1 };
    const firstStore = await launchWithCorruptRecord("sessions");
    firstStore.set(saveRecordsAtom, { cardProgress: { [newerRow.cardId]: newerRow } });
    await completeOnboarding(firstStore);
    const store = await launchWithCorruptRecord("streak");

    store.set(restoreBackupAtom);

    expect(store.get(cardProgressAtom)).toMatchObject({
      [olderRow.cardId]: olderRow,
      [newerRow.cardId]: newerRow,
    });
  });
});
