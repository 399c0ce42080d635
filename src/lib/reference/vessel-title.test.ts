import { splitVesselName } from "./vessel-title";

describe("splitVesselName", () => {
  it("keeps a short name whole", () => {
    expect(splitVesselName("Fishing, stopped")).toEqual({
      title: "Fishing, stopped",
      detail: null,
    });
  });

  it("cuts a long name at its first comma", () => {
    expect(splitVesselName("Dredging, 50 m or more, making way, obstruction to port")).toEqual({
      title: "Dredging",
      detail: "50 m or more, making way, obstruction to port",
    });
  });
});
