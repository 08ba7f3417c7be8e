import { UserFacingError } from "@/lib/errors";

/** A write that would break a rule of the log. */
export class WriteRefusedError extends UserFacingError {
  override name = "WriteRefusedError";
}

/** Returns `record`, or refuses the write because another phone has deleted it meanwhile. */
export function requireRecord<Row>(
  record: Row | null | undefined,
  noun: "dog" | "trail" | "walk",
): Row {
  if (!record) throw new WriteRefusedError(`This ${noun} has been deleted.`);
  return record;
}
