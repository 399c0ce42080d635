import type { StoredData } from "@/lib/storage/types";
import { createSeededRandom } from "@/lib/study/random";
import type { Services } from "@/services/types";
import { createFakeBilling, FAKE_PRODUCTS, type FakeBilling } from "./fakeBilling";
import { createFakeMail, type FakeMail } from "./fakeMail";
import { createMemoryStorage, type MemoryStorage } from "./memoryStorage";
import { createSettableClock, type SettableClock } from "./settableClock";

export interface StandIns extends Services {
  storage: MemoryStorage;
  billing: FakeBilling;
  mail: FakeMail;
  clock: SettableClock;
}

interface StandInOptions {
  /** The records in storage at launch. */
  data?: Partial<StoredData>;
  /** Stops the clock at this time. Without it, the clock runs with the device's. */
  now?: Date;
  randomSeed?: number;
}

export function createStandIns({ data, now, randomSeed = 1 }: StandInOptions = {}): StandIns {
  return {
    storage: createMemoryStorage(data),
    billing: createFakeBilling(),
    mail: createFakeMail(),
    clock: createSettableClock(now),
    random: createSeededRandom(randomSeed),
    config: {
      version: "1.0.0",
      feedbackAddress: "feedback@example.com",
      tipProductIds: FAKE_PRODUCTS.map(({ id }) => id),
    },
  };
}
