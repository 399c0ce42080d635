import { CONFIGURATIONS } from "@/content/configurations";
import { createVesselScene } from "../../../tests/support/factories";
import { describeScene } from "./describe";

function describeVessel(...parameters) {
  return describeScene(createVesselScene(...parameters));
}

function describeSternArc(hiddenProperty) {
  return describeScene({ kind: "arc", arc: "stern", color: "yellow", hiddenProperty });
}

describe("describeScene", () => {
  it("puts green on the left of a vessel seen from ahead", () => {
    expect(describeVessel("power-under-50m", 0)).toContain("green on the left");
  });

  it("reads a stack from the top", () => {
    expect(describeVessel("trawling-under-50m-stopped", 60)).toBe(
      "At night, 2 lights. From the top: green over white."
    );
  });

  it("says that a light flashes", () => {
    expect(describeVessel("air-cushion-under-50m", 180)).toContain("flashing yellow");
  });

  it("omits the lights that a signal-only scene withholds", () => {
    expect(describeVessel("pilot-underway", 60, { isSignalOnly: true })).not.toContain("green");
  });

  it("names the shapes by day", () => {
    expect(describeVessel("restricted-stopped", 60, { timeOfDay: "day" })).toContain(
      "ball over diamond over ball"
    );
  });

  it("never names the arc of a light", () => {
    for (const { id } of CONFIGURATIONS) {
      expect(describeVessel(id, 50) + describeVessel(id, 180)).not.toMatch(/mast|side|stern|round/);
    }
  });

  it.each([
    ["color", "yellow"],
    ["angle", "135"],
    ["name", "towing"],
  ])("withholds the %s of an arc when it is asked for", (hiddenProperty, hiddenText) => {
    expect(describeSternArc(hiddenProperty)).not.toContain(hiddenText);
  });
});
