import { parseISO } from "date-fns/parseISO";
import { z } from "zod/v3";
import { BILLING_OUTCOMES } from "./fakeBilling";
import { SCENARIO_NAMES, type ScenarioName } from "./scenarios";

const normalizedSchema = z.string().trim().toLowerCase();

const launchOptionsSchema = z.object({
  scenario: normalizedSchema
    .pipe(z.enum(SCENARIO_NAMES as [ScenarioName, ...ScenarioName[]]))
    .optional(),
  billing: normalizedSchema.pipe(z.enum(BILLING_OUTCOMES)).default("success"),
  /** The time that each billing request takes, in milliseconds. */
  delay: z.coerce.number().nonnegative().default(300),
  /** The time at which the clock starts, in ISO 8601. */
  now: z
    .string()
    .transform((text) => parseISO(text.trim()))
    .pipe(z.date())
    .optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Throws an error that names each invalid query parameter and its expected values. */
export function parseLaunchOptions(queryParameters: unknown): LaunchOptions {
  const result = launchOptionsSchema.safeParse(queryParameters ?? {});
  if (!result.success) {
    throw new Error(
      result.error.issues.map(({ path, message }) => `?${path}: ${message}`).join("\n")
    );
  }
  return result.data;
}
