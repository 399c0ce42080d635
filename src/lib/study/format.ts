import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { countDaysBetween } from "./local-date";
import { getAccuracyPercent, type Score } from "./statistics";
import type { LocalDate } from "./types";

const SECONDS_PER_MINUTE = 60;

/** Returns "78%", or "—" when there are too few attempts. */
export function formatAccuracy(score: Score): string {
  const percent = getAccuracyPercent(score);
  return percent === null ? "—" : `${percent}%`;
}

export function formatWeekday(date: LocalDate): string {
  return format(parseISO(date), "EEE");
}

export function formatShortDate(isoDate: string): string {
  return format(parseISO(isoDate), "d MMM");
}

/** An overdue card is due today. */
export function formatDueDate(dueAt: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, dueAt);
  if (dayCount <= 0) {
    return "Due today";
  }
  return dayCount === 1 ? "Due tomorrow" : `Due ${formatShortDate(dueAt)}`;
}

/** Returns minutes and seconds, such as "4:07". */
export function formatDuration(durationSeconds: number): string {
  const minutes = Math.floor(durationSeconds / SECONDS_PER_MINUTE);
  return `${minutes}:${String(durationSeconds % SECONDS_PER_MINUTE).padStart(2, "0")}`;
}
