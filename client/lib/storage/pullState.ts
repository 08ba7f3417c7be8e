import { eq } from "drizzle-orm";

import type { Database } from "@/lib/services";

import { pullState } from "./syncSchema";

type PullState = Omit<typeof pullState.$inferSelect, "id">;

const ROW_ID = 1;

/** Null before the first page has been stored. */
export function getPullState(database: Database): PullState | null {
  return database.select().from(pullState).get() ?? null;
}

export function setPullState(database: Database, state: PullState): void {
  database
    .insert(pullState)
    .values({ ...state, id: ROW_ID })
    .onConflictDoUpdate({ target: pullState.id, set: state })
    .run();
}

/** Skips this phone's own changes. It does nothing if others before them have yet to be pulled. */
export function advancePullCursor(
  database: Database,
  { since, cursor }: { since: string; cursor: string },
): void {
  database.update(pullState).set({ cursor }).where(eq(pullState.cursor, since)).run();
}
