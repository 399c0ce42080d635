import {
  addCalendarDays,
  countDaysBetween,
  getMillisecondsUntilMidnight,
  toLocalDate,
} from "./local-date";

const HOUR_MS = 3_600_000;

afterEach(() => setTimeZone("UTC"));

describe("toLocalDate", () => {
  it.each([
    ["Pacific/Pago_Pago", "2027-03-09"],
    ["America/New_York", "2027-03-10"],
    ["Asia/Kathmandu", "2027-03-10"],
    ["Pacific/Kiritimati", "2027-03-11"],
  ])("returns the calendar date of %s", (timeZone, expectedDate) => {
    setTimeZone(timeZone);
    expect(toLocalDate(new Date("2027-03-10T10:30:00Z"))).toBe(expectedDate);
  });
});

describe.each([
  ["Pacific/Pago_Pago", "UTC−11", "2027-12-31", "2028-01-01"],
  ["Pacific/Kiritimati", "UTC+14", "2028-02-28", "2028-02-29"],
  ["Europe/London", "a 23-hour day", "2027-03-28", "2027-03-29"],
  ["Europe/London", "a 25-hour day", "2027-10-31", "2027-11-01"],
  ["America/Santiago", "a day without a midnight", "2027-09-04", "2027-09-05"],
])("in %s (%s)", (timeZone, _description, date, nextDate) => {
  beforeEach(() => setTimeZone(timeZone));

  it("adds one calendar day", () => {
    expect(addCalendarDays(date, 1)).toBe(nextDate);
  });

  it("counts one calendar day", () => {
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });
});

describe("getMillisecondsUntilMidnight", () => {
  it.each([
    ["2027-03-27", 24],
    ["2027-03-28", 23],
    ["2027-10-31", 25],
  ])("measures %s in London as %i hours", (date, expectedHours) => {
    setTimeZone("Europe/London");
    expect(getMillisecondsUntilMidnight(new Date(`${date}T00:00`))).toBe(expectedHours * HOUR_MS);
  });
});
