import { z } from "zod/v3";

const signOffSchema = z.object({
  reviewer: z.string().trim().min(1),
  qualification: z.string().trim().min(1),
  date: z.string().date(),
  hashesByCardId: z.record(
    z
      .string()
      .trim()
      .toLowerCase()
      .regex(/^[0-9a-f]{12}$/, "Expected 12 hexadecimal digits")
  ),
});

export type SignOff = z.infer<typeof signOffSchema>;

export type Review =
  | { status: "unreviewed" | "changed" }
  | { status: "reviewed"; signOff: SignOff };

export function parseSignOffs(record: unknown): SignOff[] {
  const result = z.array(signOffSchema).safeParse(record);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `  ${path.join(".")}: ${message}`
    );
    throw new Error(["src/content/cards/sign-offs.json is invalid:", ...problems].join("\n"));
  }
  return result.data;
}

/** A sign-off counts only while the card's hash is the one that was signed. */
export function getReview(cardId: string, hash: string, signOffs: readonly SignOff[]): Review {
  const signOff = signOffs.find(({ hashesByCardId }) => hashesByCardId[cardId] === hash);
  if (signOff) {
    return { status: "reviewed", signOff };
  }
  const wasSigned = signOffs.some(({ hashesByCardId }) => cardId in hashesByCardId);
  return { status: wasSigned ? "changed" : "unreviewed" };
}
