import type { KeyValueStorage } from "@/services/types";
import { encodeValue } from "./codec";
import { RECORD_NAMES, STORAGE_KEYS, type StorageEntryName } from "./keys";

const WRITE_ORDER: readonly StorageEntryName[] = ["backup", ...RECORD_NAMES, "openPurchase"];

export interface WriteQueue {
  /** Replaces any value that is waiting for the same entry. A null value removes the key. */
  enqueue(name: StorageEntryName, value: unknown): void;
  /** Writes every waiting value. Resolves false when a write failed; its value stays queued. */
  flush(): Promise<boolean>;
  /** Calls listener once for each run of failures, and returns the function that unsubscribes. */
  subscribeToFailures(listener: () => void): () => void;
}

export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const waitingValues = new Map<StorageEntryName, unknown>();
  const failureListeners = new Set<() => void>();
  let lastFlush = Promise.resolve(true);
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const getNextName = () => WRITE_ORDER.find((name) => waitingValues.has(name));

  async function writeEntry(name: StorageEntryName): Promise<void> {
    const value = waitingValues.get(name);
    const key = STORAGE_KEYS[name];
    await (value === null ? storage.removeItem(key) : storage.setItem(key, encodeValue(value)));
    if (waitingValues.get(name) === value) {
      waitingValues.delete(name);
    }
  }

  /** Stops at the first failure, so that no entry is written ahead of WRITE_ORDER. */
  async function writeWaitingValues(didLastFlushSucceed: boolean): Promise<boolean> {
    try {
      for (let name = getNextName(); name; name = getNextName()) {
        await writeEntry(name);
      }
      return true;
    } catch {
      if (didLastFlushSucceed) {
        for (const listener of failureListeners) {
          listener();
        }
      }
      return false;
    }
  }

  function flush(): Promise<boolean> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    lastFlush = lastFlush.then(writeWaitingValues);
    return lastFlush;
  }

  return {
    flush,
    enqueue(name, value) {
      waitingValues.set(name, value);
      // A timer runs after React has committed the caller's update, so serialization cannot delay it.
      flushTimer ??= setTimeout(flush, 0);
    },
    subscribeToFailures(listener) {
      failureListeners.add(listener);
      return () => failureListeners.delete(listener);
    },
  };
}
