import type { ApiClient } from "@/lib/api/client";
import type { Services } from "@/lib/services";
import type { AccountDatabase } from "@/lib/storage/database";

/** What one sync run works with: one token and one database, which never change during it. */
export interface SyncContext {
  api: ApiClient;
  database: AccountDatabase;
  clock: Services["clock"];
  /** Aborted when the account's session ends. */
  signal: AbortSignal;
}
