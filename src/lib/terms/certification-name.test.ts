import { getCertificationName } from "./certification-name";

it.each([
  ["rya", "day-skipper", "RYA Day Skipper"],
  ["asa", "104", "ASA 104"],
])("names the certification %s %s as %s", (association, level, expectedName) => {
  expect(getCertificationName(association, level)).toBe(expectedName);
});
