import type { DeviceState } from "../../device/deviceState";
import type { SimulatedDevice } from "../../device/simulatedDevice";
import type { Account } from "../../fixtures/accounts";
import type { RecordSet } from "../../fixtures/storeRecords";

/** How the control panel and the flows reach the phone's window. */
export interface PhoneHandle {
  device: SimulatedDevice;
  /** Writes the phone's state to IndexedDB, where the next page load finds it. */
  save(): Promise<void>;
  /** Makes the next page load start as a new phone. */
  erase(): Promise<void>;
  storeRecords(records: Partial<RecordSet>): Promise<void>;
  loadDemoSeason(options: { hasFriend: boolean }): Promise<void>;
  setTextScale(scale: number): void;
}

/** Set by a flow before the page loads. All but `apiUrl` apply to the first load only. */
export interface FlowOptions {
  apiUrl: string;
  state: Partial<DeviceState>;
  account: Account | null;
  records: Partial<RecordSet> | null;
}

export const PHONE_READY_MESSAGE = "spoorline-phone-ready";

/** Lets the benchmarks leave out the simulated phone's set-up, which copies its disk into memory. */
export const SETUP_TIMESTAMPS = { start: "phone set-up start", end: "phone set-up end" };

declare global {
  interface Window {
    spoorlinePhone?: PhoneHandle;
    spoorlineFlow?: FlowOptions;
  }
}
