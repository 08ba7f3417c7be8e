import { createStore, type StoreApi } from "zustand";

import type { Credentials } from "@/lib/account/credentials";
import { type ApiClient, createApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { Services } from "@/lib/services";
import { type AccountDatabase, openDatabase } from "@/lib/storage/database";
import { createSyncEngine, type SyncEngine } from "@/lib/sync/engine";
import { INITIAL_SYNC_STATUS, type SyncStatus } from "@/lib/sync/status";

/** Everything that is bound to one token. Signing in again creates a new session. */
export interface Session extends Credentials {
  database: AccountDatabase;
  api: ApiClient;
  sync: SyncEngine;
  syncStatus: StoreApi<SyncStatus>;
}

export async function startSession(services: Services, credentials: Credentials): Promise<Session> {
  const database = await openDatabase(services, credentials.userId);
  const api = createApiClient(services.network, credentials.token);
  const syncStatus = createStore(() => INITIAL_SYNC_STATUS);
  api.use({
    onError({ error }) {
      if (!(error instanceof ApiError) || !error.isUnauthorized) return;
      const isAccountDeleted = error.code === "account_deleted";
      syncStatus.setState({ isTokenExpired: true, isAccountDeleted });
    },
  });
  const sync = createSyncEngine({
    ...credentials,
    services,
    api,
    database,
    onStatusChange: (update) => syncStatus.setState(update),
  });
  sync.start();
  return { ...credentials, database, api, sync, syncStatus };
}
