import type { Fix } from "@/lib/domain/geometry";
import { UserFacingError } from "@/lib/errors";
import type { Services } from "@/lib/services";
import { getActiveUserId } from "@/lib/storage/activeUser";
import { type AccountDatabase, openDatabase, runInTransaction } from "@/lib/storage/database";
import { updateDog } from "@/lib/storage/dogs";
import { clearRecording, readRecording, upsertRecording } from "@/lib/storage/recordingQueries";

import { Alerts } from "./alerts";
import { type FinishedLay, finishLay } from "./finishLay";
import { finishWalk } from "./finishWalk";
import { LocationControl } from "./locationControl";
import { OperationQueue } from "./operationQueue";
import { announceDistance, applyAutomaticStop, recordReveal } from "./rules";
import { RecordingSession } from "./session";
import { createRecorderStore, IDLE_STATE } from "./state";
import type { RecordingData, RecordingSettings } from "./types";
import { clearUnseenWalkId, loadUnseenWalkId, storeUnseenWalkId } from "./unseenWalk";

interface OpenAccount {
  userId: string;
  database: AccountDatabase;
}

/**
 * Runs one recording at a time, from its start until it is a track or a walk. It needs no view
 * and no timer: the location task can create it in a process that shows nothing.
 */
export class Recorder {
  readonly store = createRecorderStore();
  session: RecordingSession | null = null;
  private account: OpenAccount | null = null;
  private readonly queue = new OperationQueue((error) => this.reportWriteFailure(error));
  /** Fixes wait here until the database has opened. */
  private incomingFixes: Fix[] = [];
  private readonly alerts: Alerts;
  private readonly location: LocationControl;

  constructor(private readonly services: Services) {
    this.alerts = new Alerts(services);
    this.location = new LocationControl(services, this.store, (fix) => {
      void this.handleFixes([fix]);
    });
    services.lifecycle.onForegroundChange(() => void this.refresh());
  }

  /** Stores `fixes`, and resolves once voice and auto-end have acted on them. Never rejects. */
  async handleFixes(fixes: readonly Fix[]): Promise<void> {
    this.incomingFixes = this.incomingFixes.concat(fixes);
    await this.queue.runUnattended(async () => {
      if (!this.account) await this.loadAccount();
      const { session } = this;
      const newFixes = this.incomingFixes.splice(0);
      if (!session || session.recording.stop) return this.reconcileState();

      const now = this.services.clock.now();
      const lastFix = newFixes.at(-1);
      session.addFixes(newFixes);
      if (lastFix) this.store.setState({ signal: { accM: lastFix.accM, receivedAt: now } });
      if (applyAutomaticStop(session, this.alerts, now)) return this.reconcileState();
      announceDistance(session, this.alerts);
    });
    await this.alerts.waitForOutput();
  }

  /** Loads the signed-in account's recording, and stops location updates if there is none. */
  open(): Promise<void> {
    return this.queue.runUnattended(async () => {
      await this.loadAccount();
      await this.reconcileState();
    });
  }

  /** Catches up with changed permissions, the time limit and failed writes. Never rejects. */
  refresh(): Promise<void> {
    return this.queue.runUnattended(async () => {
      if (this.account) await this.reconcileState();
    });
  }

  start(settings: RecordingSettings): Promise<void> {
    return this.queue.run(async () => {
      const database = (await this.loadAccount())?.database;
      if (!database) throw new Error("Recorder.start needs an active user id, got null");
      if (this.session) throw new UserFacingError("Finish the current recording first.");
      const [id, start] = [database.createId(), this.services.clock.now()];
      const recording = { id, start, settings, stop: null, announcedM: 0, revealedAt: null };
      runInTransaction(database, () => {
        upsertRecording(database, recording);
        if (settings.kind === "lay") return;
        updateDog(database, settings.dogId, { lineLengthM: settings.lineLengthM });
      });
      this.openSession(database, { recording, fixes: [], markers: [], events: [] });
      await this.reconcileState();
    });
  }

  /** Continues an interrupted recording, or a lay that was finished too early. */
  resume(): Promise<void> {
    return this.queue.run(async () => {
      const { session } = this;
      if (!session) return;
      const { live, signal } = this.store.getState();
      const wasRunning = signal !== null && session.recording.stop === null;
      const pausedAt = wasRunning ? null : (live?.position ?? null);
      if (session.recording.stop) session.update({ stop: null });
      this.store.setState({ isInterrupted: false, hasSaveError: false, pausedAt });
      await this.reconcileState();
    });
  }

  /** A walk goes to review. A lay stays until `saveLay`, `resume` or `discard`. */
  stop(): Promise<void> {
    return this.queue.run(async () => {
      const { session } = this;
      if (session && !session.recording.stop) {
        const { newestTime } = session.fixLog;
        // An interrupted recording ended with its last fix, which can be hours ago.
        const { isInterrupted } = this.store.getState();
        const t = isInterrupted ? newestTime : Math.max(this.services.clock.now(), newestTime);
        session.update({ stop: { t, reason: "user" } });
      }
      await this.reconcileState();
    });
  }

  saveLay(lay: FinishedLay): Promise<void> {
    return this.closeSession((database) => finishLay(database, lay, this.services.clock.now()));
  }

  discard(): Promise<void> {
    return this.closeSession((database) =>
      runInTransaction(database, () => clearRecording(database)),
    );
  }

  /** For sign-out: stops location updates and leaves the recording on disk. */
  suspend(): Promise<void> {
    return this.queue.run(async () => {
      this.session?.retryWrites();
      this.account = null;
      this.resetState();
      await this.location.update();
    });
  }

  dismissPause(): void {
    this.store.setState({ pausedAt: null });
  }

  markWalkSeen(): Promise<void> {
    this.store.setState({ unseenWalkId: null });
    return this.queue.runUnattended(() => clearUnseenWalkId(this.services.keyValue));
  }

  private reportWriteFailure(error: unknown): void {
    console.warn("The recording could not be written and will be retried", error);
    this.alerts.raise("write_failure");
  }

  private async loadAccount(): Promise<OpenAccount | null> {
    const userId = await getActiveUserId(this.services.keyValue);
    if (this.account?.userId === userId) return this.account;
    this.account = null;
    this.resetState();
    if (userId === null) return null;

    const database = await openDatabase(this.services, userId);
    const unseenWalkId = await loadUnseenWalkId(this.services.keyValue, database);
    const data = readRecording(database);
    this.store.setState({ unseenWalkId, isInterrupted: data?.recording.stop === null });
    if (data) this.openSession(database, data);
    this.account = { userId, database };
    return this.account;
  }

  private openSession(database: AccountDatabase, data: RecordingData): void {
    const { clock } = this.services;
    const session = new RecordingSession(data, {
      database,
      clock,
      onChange: (live) => this.store.setState({ live }),
      onWriteFailure: (error) => this.reportWriteFailure(error),
    });
    const unsubscribe = database.writes.subscribe(() => {
      if (this.session === session) recordReveal(session, clock.now());
      else unsubscribe();
    });
    this.session = session;
    this.store.setState({ live: session.getLive() });
  }

  private closeSession(write: (database: AccountDatabase) => void): Promise<void> {
    return this.queue.run(async () => {
      if (!this.session) return;
      write(this.session.database);
      this.resetState();
      await this.location.update();
    });
  }

  private resetState(unseenWalkId: string | null = null): void {
    this.session = null;
    this.store.setState({ ...IDLE_STATE, unseenWalkId });
  }

  /** Brings the disk and location updates in line with the recording's state. */
  private async reconcileState(): Promise<void> {
    const { session } = this;
    session?.retryWrites();
    if (session) applyAutomaticStop(session, this.alerts, this.services.clock.now());
    try {
      if (session?.recording.stop) await this.saveIfWalk(session);
    } catch (error) {
      this.store.setState({ hasSaveError: true });
      throw error;
    } finally {
      // Last, because the system may end a background process once its updates stop.
      await this.location.update();
    }
  }

  private async saveIfWalk(session: RecordingSession): Promise<void> {
    const { id, settings } = session.recording;
    if (settings.kind !== "walk") return;
    finishWalk(session.database, session.getData(), settings, this.services.clock.now());
    this.resetState(id);
    await storeUnseenWalkId(this.services.keyValue, id);
  }
}

const recorders = new WeakMap<Services, Recorder>();

/** The location task and the screens share one recorder. */
export function getRecorder(services: Services): Recorder {
  const recorder = recorders.get(services) ?? new Recorder(services);
  recorders.set(services, recorder);
  return recorder;
}
