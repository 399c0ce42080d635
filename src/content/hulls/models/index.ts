import type { Hull, ModelId } from "@/content/hulls/types";
import type { Model } from "@/lib/mesh/types";
import { createSeaplane, createWigCraft } from "./aircraft";
import { createCompositeUnit } from "./composite-unit";
import { createDiveBoat } from "./dive-boat";
import { createDredger } from "./dredger";
import { createFishingBoat, createTrawler } from "./fishing-vessels";
import { createHovercraft } from "./hovercraft";
import { createCargoShip, createTanker } from "./merchant-ships";
import { createMinehunter } from "./minehunter";
import { createDinghy, createMotorSailer, createYacht } from "./sailing-boats";
import { createPilotBoat, createPilotShip, createWorkboat } from "./service-vessels";
import { createMotorBoat, createOpenBoat, createRowingBoat } from "./small-boats";
import { createBarge, createDracone, createLogRaft } from "./tows";
import { createTug } from "./tug";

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
