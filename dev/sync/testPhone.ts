import { activateAccount } from "@/lib/account/localAccount";
import type { SignInResult } from "@/lib/account/signIn";
import { type ApiClient, createApiClient } from "@/lib/api/client";
import { type AccountDatabase, openDatabase } from "@/lib/storage/database";
import { type RunRequest, type RunResult, runSync } from "@/lib/sync/runner";
import { INITIAL_SYNC_STATUS } from "@/lib/sync/status";

import { createSimulatedDevice, type SimulatedDevice } from "../device/simulatedDevice";

/** A signed-in phone that syncs only when a test tells it to. */
export class TestPhone {
  status = INITIAL_SYNC_STATUS;

  constructor(
    readonly device: SimulatedDevice,
    private readonly account: SignInResult,
    public database: AccountDatabase,
  ) {}

  get api(): ApiClient {
    return createApiClient(this.device.services.network, this.account.token);
  }

  /** By default the run ignores backoff. */
  runSync({
    dueBy = Infinity,
    includesFailed = false,
  }: Partial<RunRequest> = {}): Promise<RunResult> {
    const { clock, keyValue } = this.device.services;
    return runSync(
      {
        api: this.api,
        database: this.database,
        userId: this.account.user.id,
        clock,
        keyValue,
        signal: new AbortController().signal,
        onStatusChange: (update) => (this.status = { ...this.status, ...update }),
      },
      { dueBy, includesFailed },
    );
  }

  /** Like `runSync`, but rejects unless the run is complete. */
  async sync(): Promise<void> {
    const { error } = await this.runSync();
    if (error) throw error;
  }

  async restart(): Promise<void> {
    this.device.restart();
    this.status = INITIAL_SYNC_STATUS;
    this.database = await openDatabase(this.device.services, this.account.user.id);
  }
}

export async function openTestPhone(
  account: SignInResult,
  transport: { apiUrl?: string; fetch: typeof fetch },
): Promise<TestPhone> {
  const device = await createSimulatedDevice(transport);
  await activateAccount(device.services, account);
  return new TestPhone(device, account, await openDatabase(device.services, account.user.id));
}
