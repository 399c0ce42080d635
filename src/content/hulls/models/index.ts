import type { Hull, ModelId } from "@/content/hulls/types";
import type { Model } from "@/lib/mesh/types";
import { createHovercraft, createSeaplane, createWigCraft } from "./aircraft";
import { createFishingBoat, createTrawler } from "./fishing-vessels";
import {
  createCargoShip,
  createCompositeUnit,
  createDredger,
  createTanker,
} from "./merchant-ships";
import { createDinghy, createMotorSailer, createYacht } from "./sailing-boats";
import {
  createDiveBoat,
  createMinehunter,
  createPilotBoat,
  createPilotShip,
  createTug,
  createWorkboat,
} from "./service-vessels";
import { createMotorBoat, createOpenBoat, createRowingBoat } from "./small-boats";
import { createBarge, createDracone, createLogRaft } from "./tows";

const MODEL_FACTORIES: Readonly<Record<ModelId, (hull: Hull) => Model>> = {
  barge: createBarge,
  "cargo-ship": createCargoShip,
  "composite-unit": createCompositeUnit,
  dinghy: createDinghy,
  "dive-boat": createDiveBoat,
  dracone: createDracone,
  dredger: createDredger,
  "fishing-boat": createFishingBoat,
  hovercraft: createHovercraft,
  "log-raft": createLogRaft,
  minehunter: createMinehunter,
  "motor-boat": createMotorBoat,
  "motor-sailer": createMotorSailer,
  "open-boat": createOpenBoat,
  "pilot-boat": createPilotBoat,
  "pilot-ship": createPilotShip,
  "rowing-boat": createRowingBoat,
  seaplane: createSeaplane,
  tanker: createTanker,
  trawler: createTrawler,
  tug: createTug,
  "wig-craft": createWigCraft,
  workboat: createWorkboat,
  yacht: createYacht,
};

/** Builds a model in drawing units, without the masts that its lights and shapes need. */
export function createModel(modelId: ModelId, hull: Hull): Model {
  return MODEL_FACTORIES[modelId](hull);
}
