import { z } from "zod/v3";
import { CATEGORIES } from "@/content/categories";
import { ASSOCIATIONS } from "@/content/terms/associations";
import type { AnswerRecord, Box, ExamScope } from "@/lib/study/types";
import { MAX_CARDS_PER_SESSION, MIN_CARDS_PER_SESSION } from "./defaults";
import type { RecordName, StoredData } from "./types";

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

const BOXES: readonly unknown[] = [0, 1, 2, 3, 4, 5];
const EXAM_SCOPES: readonly unknown[] = ["entry", "all", ...CATEGORIES.map(({ id }) => id)];

function isTimestamp(value: unknown): boolean {
  return typeof value === "string" && !Number.isNaN(Date.parse(value));
}

function isAnswerRecord(value: Partial<Record<keyof AnswerRecord, unknown>> | null): boolean {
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

const cardProgressSchema = z
  .record(
    z.object({
      cardId: z.string(),
      box: z.custom<Box>((box) => BOXES.includes(box)),
      dueAt: localDateSchema,
      attempts: countSchema,
      correct: countSchema,
      lastResult: z.enum(["right", "wrong"]).nullable(),
      state: z.enum(["new", "learning", "mastered"]),
      relearningStepsLeft: countSchema.max(2),
    })
  )
  .refine((rows) =>
    Object.entries(rows).every(([id, row]) => row.cardId === id && row.correct <= row.attempts)
  );

const sessionSchema = z.object({
  id: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  // Up to 5,000 answers load at launch; one z.object for each would exceed the launch budget.
  answers: z.custom<AnswerRecord[]>(
    (answers) => Array.isArray(answers) && answers.every(isAnswerRecord)
  ),
  rulesFlagged: z.array(z.string()),
});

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
  sessions: z.array(sessionSchema),
  streak: streakSchema,
  tips: z.array(tipSchema),
  examResults: z.array(examResultSchema),
};
