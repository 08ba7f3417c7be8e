import { strFromU8, strToU8 } from "fflate";
import type { SqlJsStatic } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import { createStore } from "zustand/vanilla";

import type { EpochMs, Fix } from "@/lib/domain/geometry";
import { MS_PER_SECOND } from "@/lib/domain/time";
import type { Services } from "@/lib/services";

import { DEFAULT_DEVICE_OPTIONS, type DeviceOptions } from "./deviceOptions";
import {
  INITIAL_DEVICE_STATE,
  INITIAL_PROCESS_STATE,
  type DeviceSettings,
  type DeviceState,
  type DeviceStore,
} from "./deviceState";
import { SimulatedClock } from "./simulatedClock";
import { SimulatedDisk, type DiskSnapshot } from "./simulatedDisk";
import { SimulatedFiles } from "./simulatedFiles";
import { createLocationService, receiveFix } from "./simulatedLocation";
import { createNetworkService } from "./simulatedNetwork";
import { SimulatedProcess } from "./simulatedProcess";
import {
  createCameraService,
  createFeedbackService,
  createLifecycleService,
  createNotificationService,
  showDueNotifications,
} from "./simulatedSystem";

interface RunningApp {
  process: SimulatedProcess;
  disk: SimulatedDisk;
  services: Services;
}

/** A phone for tests and the preview: the app's `Services`, and the controls that drive them. */
export class SimulatedDevice {
  readonly store: DeviceStore;
  private readonly clock: SimulatedClock;
  private readonly fileSystem: SimulatedFiles;
  private app: RunningApp;

  constructor(
    private readonly sqlite: SqlJsStatic,
    private readonly options: DeviceOptions,
  ) {
    this.store = createStore<DeviceState>(() => ({ ...INITIAL_DEVICE_STATE, ...options.state }));
    this.clock = new SimulatedClock(options.now);
    this.fileSystem = new SimulatedFiles(this.store);
    this.app = this.launchApp(options.disk);
  }

  /** A new object after each `restart`. */
  get services(): Services {
    return this.app.services;
  }

  getState(): DeviceState {
    return this.store.getState();
  }

  configure(settings: Partial<DeviceSettings>): void {
    this.store.setState(settings);
  }

  /** Kills the app and starts it on the same storage. The old `services` no longer reach it. */
  restart(): void {
    this.app.process.kill();
    this.app = this.launchApp(this.createDiskSnapshot());
  }

  createDiskSnapshot(): DiskSnapshot {
    return this.app.disk.createSnapshot();
  }

  listDatabaseNames(): string[] {
    return this.app.disk.listDatabaseNames();
  }

  /** The distinct SQL statements that the app has run since it started. */
  listStatements(): string[] {
    return this.app.disk.listStatements();
  }

  getTime(): EpochMs {
    return this.clock.now();
  }

  setTime(t: EpochMs): void {
    this.clock.setTime(t);
    showDueNotifications(this.store, t);
  }

  advanceClock(durationMs: number): void {
    this.setTime(this.getTime() + durationMs);
  }

  setClockRunning(isRunning: boolean): void {
    this.clock.setRunning(isRunning);
  }

  /**
   * Delivers `fixes` as one batch, with their own times, which move the clock forward. Position
   * watchers get them in the foreground, and the location task while background updates run.
   */
  async deliverFixes(fixes: readonly Fix[]): Promise<void> {
    const receivedFixes: Fix[] = [];
    for (const fix of fixes) {
      if (fix.t > this.getTime()) this.setTime(fix.t);
      const receivedFix = receiveFix(fix, this.getState());
      if (!receivedFix) continue;
      receivedFixes.push(receivedFix);
      if (this.getState().isForeground) this.app.process.fixes.emit(receivedFix);
    }
    const { isBackgroundUpdating, isForeground, backgroundAccess } = this.getState();
    const isTaskAllowed = isForeground || backgroundAccess === "granted";
    if (isBackgroundUpdating && isTaskAllowed && receivedFixes.length > 0) {
      await this.options.runLocationTask(this.services, receivedFixes);
    }
  }

  /** Moves along `fixes` from now on: shifts their times so that the first is one second ahead. */
  async followRoute(fixes: readonly Fix[], batchSize = 1): Promise<void> {
    if (fixes.length === 0) return;
    const shiftMs = this.getTime() + MS_PER_SECOND - fixes[0].t;
    for (let index = 0; index < fixes.length; index += batchSize) {
      const batch = fixes.slice(index, index + batchSize);
      await this.deliverFixes(batch.map((fix) => ({ ...fix, t: fix.t + shiftMs })));
    }
  }

  /** Stores a file, makes it the file picker's choice and returns its URI. */
  addFile(name: string, content: string | Uint8Array): string {
    const bytes = typeof content === "string" ? strToU8(content) : content;
    this.fileSystem.nextFileUri = this.fileSystem.addDocument(name, bytes);
    return this.fileSystem.nextFileUri;
  }

  readFile(uri: string): Uint8Array {
    return this.fileSystem.readBytes(uri);
  }

  readTextFile(uri: string): string {
    return strFromU8(this.readFile(uri));
  }

  /** Sets the image picker's choice; null makes the user cancel. */
  setPhoto(jpegBytes: Uint8Array | null): void {
    this.fileSystem.nextPhoto = jpegBytes;
  }

  /** Returns whether a scanner was open to see `payload`. */
  scanQrCode(payload: string): boolean {
    const isScannerOpen = this.app.process.qrPayloads.listenerCount > 0;
    this.app.process.qrPayloads.emit(payload);
    return isScannerOpen;
  }

  /** Opens a spoorline:// link or a file URI in the running app. */
  openLink(url: string): void {
    this.app.process.urls.emit(url);
  }

  setLaunchUrl(launchUrl: string): void {
    this.store.setState({ launchUrl });
  }

  openNotification(id: string): void {
    this.app.process.openedNotificationIds.emit(id);
  }

  private launchApp(snapshot: DiskSnapshot): RunningApp {
    const { store, options, clock, fileSystem } = this;
    const { launchUrl } = store.getState();
    store.setState({ ...INITIAL_PROCESS_STATE, launchUrl: null });
    const process = new SimulatedProcess(store);
    const disk = new SimulatedDisk({
      sqlite: this.sqlite,
      snapshot,
      isFull: () => store.getState().isDiskFull,
      onWrite: options.onDiskWrite,
    });
    const services: Services = {
      clock: { now: clock.now },
      createId: () => crypto.randomUUID(),
      location: createLocationService(process),
      databases: disk.databases,
      keyValue: disk.keyValue,
      network: createNetworkService(process, options),
      lifecycle: createLifecycleService(process),
      feedback: createFeedbackService(process),
      notifications: createNotificationService(process, clock.now),
      links: { getInitialUrl: async () => launchUrl, onUrl: process.urls.subscribe },
      files: fileSystem.files,
      sharing: fileSystem.sharing,
      photos: fileSystem.photos,
      camera: createCameraService(process, options.cameraPicture),
      views: options.views,
    };
    return { process, disk, services };
  }
}

export async function createSimulatedDevice(
  options: Partial<DeviceOptions> = {},
): Promise<SimulatedDevice> {
  return new SimulatedDevice(await initSqlJs(), { ...DEFAULT_DEVICE_OPTIONS, ...options });
}
