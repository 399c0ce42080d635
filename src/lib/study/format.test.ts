import { TODAY } from "../../../tests/support/factories";
import { formatDueDate, formatDuration } from "./format";

it.each([
  ["2027-03-01", "Due today"],
  [TODAY, "Due today"],
  ["2027-03-11", "Due tomorrow"],
  ["2027-04-09", "Due 9 Apr"],
])("formatDueDate formats %s as %s", (dueAt, expectedText) => {
  expect(formatDueDate(dueAt, TODAY)).toBe(expectedText);
});

it.each([
  [7, "0:07"],
  [247, "4:07"],
  [3600, "60:00"],
])("formatDuration formats %i seconds as %s", (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});
