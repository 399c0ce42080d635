import type { KeyValueStorage } from "@/services/types";
import { decodeValue } from "./codec";
import { STORAGE_KEYS } from "./keys";
import { timestampSchema } from "./schemas";

/** Returns the start time of the latest purchase that has no final outcome, or null. */
export async function readOpenPurchaseTime(storage: KeyValueStorage): Promise<string | null> {
  const rawValue = await storage.getItem(STORAGE_KEYS.openPurchase);
  const result = decodeValue(rawValue ?? "", timestampSchema);
  return result.status === "valid" ? result.value : null;
}
