import {
  CARGO_SHIP,
  COASTER,
  COMPOSITE_UNIT,
  DREDGER,
  HOVERCRAFT,
  LARGE_CARGO_SHIP,
  LARGE_DREDGER,
  LARGE_HOVERCRAFT,
  LARGE_MINEHUNTER,
  MINEHUNTER,
  SMALL_COMPOSITE_UNIT,
  SMALL_TANKER,
  TANKER,
} from "./ships";
import {
  DINGHY,
  DIVE_BOAT,
  MOTOR_BOAT,
  MOTOR_SAILER,
  OPEN_BOAT,
  ROWING_BOAT,
  SEAPLANE,
  SMALL_MOTOR_BOAT,
  WIG_CRAFT,
  YACHT,
} from "./small-craft";
import type { Hull } from "./types";
import {
  BARGE,
  DRACONE,
  FISHING_BOAT,
  LARGE_TRAWLER,
  LARGE_TUG,
  LOG_RAFT,
  LONG_LOG_RAFT,
  PILOT_BOAT,
  PILOT_SHIP,
  TRAWLER,
  TUG,
  WIDE_LOG_RAFT,
  WORKBOAT,
} from "./working-vessels";

export const HULLS: readonly Hull[] = [
  CARGO_SHIP,
  COASTER,
  COMPOSITE_UNIT,
  DREDGER,
  HOVERCRAFT,
  LARGE_CARGO_SHIP,
  LARGE_DREDGER,
  LARGE_HOVERCRAFT,
  LARGE_MINEHUNTER,
  MINEHUNTER,
  SMALL_COMPOSITE_UNIT,
  SMALL_TANKER,
  TANKER,
  DINGHY,
  DIVE_BOAT,
  MOTOR_BOAT,
  MOTOR_SAILER,
  OPEN_BOAT,
  ROWING_BOAT,
  SEAPLANE,
  SMALL_MOTOR_BOAT,
  WIG_CRAFT,
  YACHT,
  BARGE,
  DRACONE,
  FISHING_BOAT,
  LARGE_TRAWLER,
  LARGE_TUG,
  LOG_RAFT,
  LONG_LOG_RAFT,
  PILOT_BOAT,
  PILOT_SHIP,
  TRAWLER,
  TUG,
  WIDE_LOG_RAFT,
  WORKBOAT,
];

const HULLS_BY_ID = new Map(HULLS.map((hull) => [hull.id, hull]));

export function getHull(hullId: string): Hull {
  const hull = HULLS_BY_ID.get(hullId);
  if (!hull) {
    throw new Error(`Unknown hullId "${hullId}".`);
  }
  return hull;
}
