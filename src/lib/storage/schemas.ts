import { z } from "zod/v3";
import { CATEGORIES } from "@/content/categories";
import { ASSOCIATIONS } from "@/content/terms/associations";
import { MAX_BOX, RELEARNING_STEP_COUNT } from "@/lib/study/scheduling";
import type {
  AnswerRecord,
  CardProgress,
  ExamScope,
  ProgressByCardId,
  SessionRecord,
} from "@/lib/study/types";
import { MAX_CARDS_PER_SESSION, MIN_CARDS_PER_SESSION } from "./defaults";
import type { RecordName, StoredData } from "./types";

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/**
 * A parsed row before validation. Progress rows, sessions and up to 5,000 answers load at launch, so plain
 * predicates check them: a z.object for each would exceed the launch budget.
 */
type Unchecked<Row> = Partial<Record<keyof Row, unknown>> | null;

const LAST_RESULTS: readonly unknown[] = ["right", "wrong", null];
const CARD_STATES: readonly unknown[] = ["new", "learning", "mastered"];
const EXAM_SCOPES: readonly unknown[] = ["entry", "all", ...CATEGORIES.map(({ id }) => id)];

function isTimestamp(value: unknown): boolean {
  return typeof value === "string" && !Number.isNaN(Date.parse(value));
}

function isCount(value: unknown, maxCount: number): value is number {
  return typeof value === "number" && Number.isInteger(value) && value >= 0 && value <= maxCount;
}

function isAnswerRecord(value: Unchecked<AnswerRecord>): boolean {
  return (
    typeof value?.cardId === "string" && typeof value.correct === "boolean" && isTimestamp(value.at)
  );
}

export const timestampSchema = z.custom<string>(isTimestamp);
const countSchema = z.number().int().nonnegative();
const localDateSchema = z.string().date();

const settingsSchema = z
  .object({
    association: z.string().nullable(),
    level: z.string().nullable(),
    cardsPerSession: z.number().int().min(MIN_CARDS_PER_SESSION).max(MAX_CARDS_PER_SESSION),
    hasLightLabels: z.boolean(),
    createdAt: timestampSchema,
  })
  .refine(
    ({ association, level }) =>
      association === null ||
      ASSOCIATIONS.some(
        ({ id, levels }) => id === association && levels.some((entry) => entry.id === level)
      )
  );

function isCardProgress(value: Unchecked<CardProgress>, cardId: string): boolean {
  return (
    value?.cardId === cardId &&
    isCount(value.box, MAX_BOX) &&
    isCount(value.attempts, Number.MAX_SAFE_INTEGER) &&
    isCount(value.correct, value.attempts) &&
    isCount(value.relearningStepsLeft, RELEARNING_STEP_COUNT) &&
    LAST_RESULTS.includes(value.lastResult) &&
    CARD_STATES.includes(value.state)
  );
}

const cardProgressSchema = z.custom<ProgressByCardId>((rows) => {
  if (z.getParsedType(rows) !== "object") {
    return false;
  }
  const entries = Object.entries<Unchecked<CardProgress>>(rows);
  const dueDates = new Set(entries.map(([, row]) => row?.dueAt));
  return (
    entries.every(([cardId, row]) => isCardProgress(row, cardId)) &&
    z.set(localDateSchema).safeParse(dueDates).success
  );
});

function isSessionRecord(value: Unchecked<SessionRecord>): boolean {
  return (
    typeof value?.id === "string" &&
    isTimestamp(value.startedAt) &&
    (value.endedAt === null || isTimestamp(value.endedAt)) &&
    Array.isArray(value.answers) &&
    value.answers.every(isAnswerRecord) &&
    Array.isArray(value.rulesFlagged) &&
    value.rulesFlagged.every((ruleId) => typeof ruleId === "string")
  );
}

const sessionsSchema = z.custom<SessionRecord[]>(
  (sessions) => Array.isArray(sessions) && sessions.every(isSessionRecord)
);

const streakSchema = z.object({
  current: countSchema,
  best: countSchema,
  lastStudyDate: localDateSchema.nullable(),
});

const tipSchema = z.object({
  productId: z.string(),
  purchasedAt: timestampSchema,
  transactionId: z.string(),
});

const examResultSchema = z
  .object({
    finishedAt: timestampSchema,
    scope: z.custom<ExamScope>((scope) => EXAM_SCOPES.includes(scope)),
    correctCount: countSchema,
    questionCount: countSchema.positive(),
    // Unbounded: a change of the device clock during an exam must not invalidate stored data.
    durationSeconds: z.number(),
  })
  .refine(({ correctCount, questionCount }) => correctCount <= questionCount);

export const RECORD_SCHEMAS: { [Name in RecordName]: Schema<StoredData[Name]> } = {
  settings: settingsSchema,
  cardProgress: cardProgressSchema,
  sessions: sessionsSchema,
  streak: streakSchema,
  tips: z.array(tipSchema),
  examResults: z.array(examResultSchema),
};
