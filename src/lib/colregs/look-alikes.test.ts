import { assert, constantFrom, integer, property } from "fast-check";
import { CONFIGURATIONS } from "@/content/configurations";
import { createVesselScene } from "../../../tests/support/factories";
import { findLookAlikeScenes } from "./look-alikes";
import { getSceneSignature } from "./signature";

function getLookAlikeIds(...parameters) {
  return findLookAlikeScenes(createVesselScene(...parameters)).map(
    ({ configurationId }) => configurationId
  );
}

describe("findLookAlikeScenes", () => {
  it("lists a vessel that looks the same from another bearing", () => {
    expect(getLookAlikeIds("aground-under-50m", 60)).toEqual(["not-under-command-making-way"]);
  });

  it("lists nothing for a picture that only one vessel shows", () => {
    expect(getLookAlikeIds("pilot-underway", 0)).toEqual([]);
  });

  it("compares the other vessels' all-round lights for a signal-only scene", () => {
    expect(getLookAlikeIds("not-under-command-stopped", 0, { isSignalOnly: true })).toEqual([
      "not-under-command-making-way",
    ]);
  });

  it("agrees with a comparison of every vessel at every fifth degree", () => {
    const bearings = Array.from({ length: 72 }, (_value, index) => index * 5);
    const signaturesById = new Map(
      CONFIGURATIONS.map(({ id }) => [
        id,
        new Set(
          ["night", "day"].flatMap((timeOfDay) =>
            bearings.map((bearingDegrees) =>
              getSceneSignature(createVesselScene(id, bearingDegrees, { timeOfDay }))
            )
          )
        ),
      ])
    );
    assert(
      property(
        constantFrom(...signaturesById.keys()),
        integer({ min: 0, max: 359 }),
        constantFrom("night", "day"),
        (configurationId, bearingDegrees, timeOfDay) => {
          const signature = getSceneSignature(
            createVesselScene(configurationId, bearingDegrees, { timeOfDay })
          );
          const expectedIds = [...signaturesById.keys()].filter(
            (id) => id !== configurationId && signaturesById.get(id).has(signature)
          );
          expect(getLookAlikeIds(configurationId, bearingDegrees, { timeOfDay })).toEqual(
            expectedIds
          );
        }
      ),
      { seed: 1, numRuns: 500 }
    );
  });

  it("returns the bearing from which the other vessel looks the same", () => {
    expect(findLookAlikeScenes(createVesselScene("aground-under-50m", 60))).toMatchObject([
      { configurationId: "not-under-command-making-way", bearingDegrees: 180 },
    ]);
  });
});
