import { parseLaunchOptions } from "./launchOptions";

it("selects no scenario and a successful store by default", () => {
  expect(parseLaunchOptions(null)).toEqual({ billing: "success", delay: 300 });
});

it("ignores case and surrounding spaces", () => {
  expect(parseLaunchOptions({ scenario: " Mid-Course " }).scenario).toBe("mid-course");
});

it("names an invalid parameter and its expected values", () => {
  expect(() => parseLaunchOptions({ billing: "refund" })).toThrow(/\?billing:.*'cancel'/);
});
