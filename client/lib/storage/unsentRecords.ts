import type { Database } from "@/lib/services";

import { getDog } from "./dogs";
import { type ChangeHeader, listChangeHeaders } from "./outbox";
import { getWalkRow } from "./rows";
import { getTrackSummary } from "./tracks";

export type RecordEntity = "user" | "dog" | "track" | "walk";

export interface UnsentRecord {
  id: string;
  entity: RecordEntity;
  changeIds: string[];
}

function getEntity({ kind }: ChangeHeader): RecordEntity {
  return kind.split(".")[0] as RecordEntity;
}

/** The records that have changes in the outbox, oldest change first. */
export function listUnsentRecords(database: Database): UnsentRecord[] {
  const records = new Map<string, UnsentRecord>();
  for (const header of listChangeHeaders(database)) {
    const { recordId: id } = header;
    const record = records.get(id) ?? { id, entity: getEntity(header), changeIds: [] };
    record.changeIds.push(header.id);
    records.set(id, record);
  }
  return [...records.values()];
}

/** A dog's or track's name, or for a walk its track's. Null once the record is deleted. */
export function getRecordName(database: Database, recordId: string): string | null {
  const trackId = getWalkRow(database, recordId)?.trackId ?? recordId;
  return (getTrackSummary(database, trackId) ?? getDog(database, recordId))?.name ?? null;
}
