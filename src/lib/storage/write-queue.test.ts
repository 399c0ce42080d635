import { createMemoryStorage, type MemoryStorage } from "../../../dev/memoryStorage";
import { STORAGE_KEYS } from "./keys";
import { createWriteQueue, type WriteQueue } from "./write-queue";

function createStreak(current) {
  return { current, best: current, lastStudyDate: null };
}

let storage: MemoryStorage;
let queue: WriteQueue;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  queue = createWriteQueue(storage);
});

afterEach(() => jest.useRealTimers());

it("does not serialize during the caller's task or its microtasks", async () => {
  const toJSON = jest.fn();

  queue.enqueue("streak", { toJSON });
  await Promise.resolve().then().then();

  expect(toJSON).not.toHaveBeenCalled();
});

it("writes in the next task", async () => {
  queue.enqueue("streak", createStreak(1));

  await jest.advanceTimersByTimeAsync(0);

  expect(storage.readRecords().streak).toEqual(createStreak(1));
});

it("writes only the latest of several waiting values", async () => {
  const setItem = jest.spyOn(storage, "setItem");
  queue.enqueue("streak", createStreak(1));
  queue.enqueue("streak", createStreak(2));

  await queue.flush();

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(storage.readRecords().streak).toEqual(createStreak(2));
});

it("holds a newer value back until the write in progress ends", async () => {
  const writeValue = storage.setItem;
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await writeValue(key, value);
  });
  queue.enqueue("streak", createStreak(1));
  await jest.advanceTimersByTimeAsync(10);

  queue.enqueue("streak", createStreak(2));
  await jest.advanceTimersByTimeAsync(200);

  expect(storage.readRecords().streak).toEqual(createStreak(2));
});

it("writes cardProgress first and settings last", async () => {
  queue.enqueue("settings", {});
  queue.enqueue("sessions", []);
  queue.enqueue("cardProgress", {});

  await queue.flush();

  expect([...storage.values.keys()]).toEqual([
    STORAGE_KEYS.cardProgress,
    STORAGE_KEYS.sessions,
    STORAGE_KEYS.settings,
  ]);
});

it("removes the key of a null value", async () => {
  storage.values.set(STORAGE_KEYS.streak, "text");
  queue.enqueue("streak", null);

  await queue.flush();

  expect(storage.values.size).toBe(0);
});

it("retries a failed write when another entry is queued", async () => {
  storage.failsWrites = true;
  queue.enqueue("streak", createStreak(1));
  await queue.flush();

  storage.failsWrites = false;
  queue.enqueue("sessions", []);
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.readRecords()).toEqual({ streak: createStreak(1), sessions: [] });
});

it("reports each run of failures once", async () => {
  const listener = jest.fn();
  queue.subscribeToFailures(listener);

  for (const failsWrites of [true, true, false, true, true]) {
    storage.failsWrites = failsWrites;
    queue.enqueue("streak", createStreak(1));
    await queue.flush();
  }

  expect(listener).toHaveBeenCalledTimes(2);
});
