import type { BrowserContext, Page } from "@playwright/test";

import type { Units } from "@/lib/domain/records";

import { ALL_ACCESS_GRANTED, type DeviceState } from "../../dev/device/deviceState";
import type { Account } from "../../dev/fixtures/accounts";
import type { RecordSet } from "../../dev/fixtures/storeRecords";
import type { FlowOptions } from "../../dev/preview/phone/phoneHandle";
import { createAccount } from "./accounts";
import { createRemoteDevice, type RemoteDevice } from "./remoteDevice";
import { API_URL } from "./servers";

export interface PhoneOptions {
  /** By default, the phone is signed in to a new account. */
  isSignedIn?: boolean;
  account?: Account;
  displayName?: string;
  units?: Units;
  /** By default, every permission is granted. */
  device?: Partial<DeviceState>;
  /** Stored before the app first starts. */
  records?: Partial<RecordSet>;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

const LAUNCH_TIMEOUT_MS = 100_000;

export class Phone {
  readonly device: RemoteDevice;

  constructor(
    readonly page: Page,
    private readonly initialAccount: Account | null,
  ) {
    this.device = createRemoteDevice(page);
  }

  get account(): Account {
    if (!this.initialAccount) throw new Error("This phone was opened with isSignedIn: false");
    return this.initialAccount;
  }

  /** Stores `records` as if the user had made them on this phone. */
  async seed(records: Partial<RecordSet>): Promise<void> {
    await this.page.evaluate(
      (json) => window.spoorlinePhone!.storeRecords(JSON.parse(json)),
      JSON.stringify(records),
    );
  }

  async loadDemoSeason(options: { hasFriend?: boolean } = {}): Promise<void> {
    await this.page.evaluate(
      (hasFriend) => window.spoorlinePhone!.loadDemoSeason({ hasFriend }),
      options.hasFriend ?? false,
    );
  }

  /** Kills the app and starts it again with the same storage. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => window.spoorlinePhone!.save());
    await this.launch();
  }

  async launch(): Promise<void> {
    await this.page.goto("/", { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.waitForFunction(() => window.spoorlinePhone !== undefined);
  }
}

export async function launchPhone(context: BrowserContext, options: PhoneOptions): Promise<Phone> {
  const { isSignedIn = true, displayName = "Kari", units = "km" } = options;
  const account = isSignedIn
    ? (options.account ?? (await createAccount(displayName, units)))
    : null;
  const flowOptions: FlowOptions = {
    apiUrl: API_URL,
    state: { ...ALL_ACCESS_GRANTED, ...options.device },
    account,
    records: options.records ?? null,
  };
  await context.addInitScript(`window.spoorlineFlow = ${JSON.stringify(flowOptions)}`);
  // Leaves Metro's sockets unconnected, so that an edit does not reload a running flow.
  if (process.env.E2E_PREVIEW_URL) await context.routeWebSocket(/\/(hot|message)$/, () => {});

  const phone = new Phone(await context.newPage(), account);
  await phone.launch();
  return phone;
}
