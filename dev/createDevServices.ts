import { createSeededRandom } from "@/lib/study/random";
import { DEVICE_SERVICES } from "@/services/device-services";
import type { Services } from "@/services/types";
import { createFakeBilling, FAKE_PRODUCTS, type FakeBilling } from "./fakeBilling";
import type { LaunchOptions } from "./launchOptions";
import { SCENARIOS } from "./scenarios";
import { createSettableClock, type SettableClock } from "./settableClock";

export interface DevServices extends Services {
  billing: FakeBilling;
  clock: SettableClock;
}

/** Billing is always the stand-in. A scenario also replaces storage and seeds the random source. */
export function createDevServices({ scenario, billing, delay, now }: LaunchOptions): DevServices {
  const clock = createSettableClock();
  if (now) {
    clock.setTime(now);
  }
  return {
    ...DEVICE_SERVICES,
    ...(scenario && { storage: SCENARIOS[scenario](clock.now()), random: createSeededRandom(1) }),
    billing: Object.assign(createFakeBilling(billing), { delayMs: delay }),
    clock,
    config: { ...DEVICE_SERVICES.config, tipProductIds: FAKE_PRODUCTS.map(({ id }) => id) },
  };
}
