import { getOptionConfigurationIds } from "./vessel-filter";

it("lists every variant of the vessel that an option names", () => {
  expect(getOptionConfigurationIds("option.nuc")).toEqual([
    "not-under-command-making-way",
    "not-under-command-stopped",
  ]);
});

it("lists special cases of a wider kind", () => {
  expect(getOptionConfigurationIds("option.power-small")).toEqual(
    expect.arrayContaining(["motor-sailing", "composite-unit-under-50m", "pushing-under-50m"])
  );
});

it.each([
  "option.power-small",
  "option.power-large",
])("counts a short vessel with two masthead lights as %s", (termKey) => {
  expect(getOptionConfigurationIds(termKey)).toContain("power-under-50m-second-masthead");
});

it("leaves out the kinds that an option excludes", () => {
  expect(getOptionConfigurationIds("option.unrestricted-long-tow")).toEqual([
    "towing-under-50m-long-tow",
    "towing-50m-or-more-long-tow",
  ]);
});

it("lists nothing for an option that describes no vessel", () => {
  expect(getOptionConfigurationIds("option.arc-225")).toEqual([]);
});
