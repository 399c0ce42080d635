import type { Card } from "@/content/types";
import type { QueueEntry } from "./session-queue";

/** The number of other cards shown between a miss and its retry. */
const RETRY_GAP = 3;

/**
 * Puts `partner` first in `pendingEntries`, the session's unanswered cards. The last entry is
 * displaced when the result would exceed `slotCount`.
 */
export function insertPartner(
  pendingEntries: readonly QueueEntry[],
  partner: Card,
  slotCount: number
): QueueEntry[] {
  const partnerEntry: QueueEntry = { card: partner, kind: "partner" };
  const otherEntries = pendingEntries.filter(({ card }) => card.id !== partner.id);
  return [partnerEntry, ...otherEntries].slice(0, slotCount);
}

/**
 * Adds a retry of `missedCard` to `pendingEntries`, in a free slot or else in the slot of the
 * last new card. Adds nothing when neither exists.
 */
export function insertRetry(
  pendingEntries: readonly QueueEntry[],
  missedCard: Card,
  slotCount: number
): QueueEntry[] {
  const entries = [...pendingEntries];
  if (entries.length >= slotCount) {
    const lastNewIndex = entries.map(({ kind }) => kind).lastIndexOf("new");
    if (lastNewIndex === -1) {
      return entries;
    }
    entries.splice(lastNewIndex, 1);
  }
  entries.splice(RETRY_GAP, 0, { card: missedCard, kind: "retry" });
  return entries;
}
