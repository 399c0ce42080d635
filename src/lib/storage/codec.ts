import { z } from "zod/v3";
import { RECORD_NAMES } from "./keys";
import { RECORD_SCHEMAS, type Schema } from "./schemas";
import type { RawValues, RecordName, StoredData } from "./types";

export const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

type DecodeResult<Value> =
  | { status: "valid"; value: Value }
  | { status: "invalid" | "newer-version" };

interface DecodedRecords {
  validRecords: Partial<StoredData>;
  invalidNames: RecordName[];
  hasNewerVersion: boolean;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

function parseJson(rawValue: string): unknown {
  try {
    return JSON.parse(rawValue);
  } catch {
    return null;
  }
}

export function decodeValue<Value>(rawValue: string, schema: Schema<Value>): DecodeResult<Value> {
  const envelope = envelopeSchema.safeParse(parseJson(rawValue));
  if (!envelope.success) {
    return { status: "invalid" };
  }
  if (envelope.data.version > STORAGE_VERSION) {
    return { status: "newer-version" };
  }
  const result = schema.safeParse(envelope.data.data);
  return result.success ? { status: "valid", value: result.data } : { status: "invalid" };
}

export function decodeRecords(rawValues: RawValues): DecodedRecords {
  const decoded: DecodedRecords = { validRecords: {}, invalidNames: [], hasNewerVersion: false };
  for (const name of RECORD_NAMES) {
    const rawValue = rawValues[name];
    if (rawValue === undefined) {
      continue;
    }
    const result = decodeValue<unknown>(rawValue, RECORD_SCHEMAS[name]);
    if (result.status === "valid") {
      Object.assign(decoded.validRecords, { [name]: result.value });
    } else if (result.status === "invalid") {
      decoded.invalidNames.push(name);
    } else {
      decoded.hasNewerVersion = true;
    }
  }
  return decoded;
}
