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
