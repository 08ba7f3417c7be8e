import type { ChangeHeader } from "@/lib/storage/outbox";

const MAX_BATCH_CHANGES = 200;
const MAX_BATCH_BYTES = 256 * 1024;

interface BatchRules {
  isDue(changeId: string): boolean;
  isIsolated(changeId: string): boolean;
}

/** Changes with the same key go out in order. A photo does not hold up its dog's other edits. */
function getOrderingKey({ kind, recordId }: ChangeHeader): string {
  return kind === "dog.photo" ? `${recordId}.photo` : recordId;
}

export function isCreate({ kind }: ChangeHeader): boolean {
  return kind.endsWith(".create");
}

function getParentIds({ kind, recordId, trackId, dogId }: ChangeHeader): string[] {
  return kind === "dog.photo" ? [recordId] : [trackId, dogId].filter((id) => id !== null);
}

/**
 * Picks the next request's changes from `headers`, in order. A change that is not due holds back
 * only the later changes of its record and those that refer to a record that it creates.
 */
export function selectBatch(headers: ChangeHeader[], rules: BatchRules): ChangeHeader[] {
  const uncreatedIds = new Set(headers.filter(isCreate).map((header) => header.recordId));
  const blockedKeys = new Set<string>();
  const batch = new Map<string, ChangeHeader>();
  let sizeBytes = 0;

  for (const header of headers) {
    const key = getOrderingKey(header);
    const lacksParent = getParentIds(header).some((id) => uncreatedIds.has(id));
    if (blockedKeys.has(key) || lacksParent || !rules.isDue(header.id)) {
      blockedKeys.add(key);
      continue;
    }
    const goesAlone = header.kind === "dog.photo" || rules.isIsolated(header.id);
    const isFull =
      batch.size === MAX_BATCH_CHANGES || sizeBytes + header.sizeBytes > MAX_BATCH_BYTES;
    // A record's second change waits for the answer to its first, which may be a refusal.
    if (batch.size > 0 && (goesAlone || isFull || batch.has(key))) break;
    batch.set(key, header);
    if (goesAlone) break;
    sizeBytes += header.sizeBytes;
    if (isCreate(header)) uncreatedIds.delete(header.recordId);
  }
  return [...batch.values()];
}
