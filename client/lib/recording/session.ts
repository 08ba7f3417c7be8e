import type { EpochMs, Fix } from "@/lib/domain/geometry";
import { MAX_MARKERS, MAX_WALK_EVENTS } from "@/lib/domain/limits";
import type { Marker, MarkerKind, WalkEvent, WalkEventKind } from "@/lib/domain/records";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import { UserFacingError } from "@/lib/errors";
import type { Services } from "@/lib/services";
import type { AccountDatabase } from "@/lib/storage/database";
import { requireRecord } from "@/lib/storage/errors";
import * as queries from "@/lib/storage/recordingQueries";
import { getTrack } from "@/lib/storage/tracks";

import { FixLog } from "./fixLog";
import type { AutoEndTarget } from "./liveProgress";
import type { LiveRecording } from "./state";
import type { LaySettings, Recording, RecordingData } from "./types";
import { WriteQueue } from "./writeQueue";

const MAX_TIME_LEAD_MS = MS_PER_MINUTE;

interface SessionOptions {
  database: AccountDatabase;
  clock: Services["clock"];
  onChange: (live: LiveRecording) => void;
  /** Called for the first failure only, until every write has succeeded again. */
  onWriteFailure: (error: unknown) => void;
}

/** A second tap on the same button within this interval is a slip of a gloved finger. */
const DOUBLE_TAP_INTERVAL_MS = 1000;

function loadAutoEndTarget(
  database: AccountDatabase,
  { settings }: Recording,
): AutoEndTarget | null {
  if (settings.kind !== "walk" || !settings.autoEnd) return null;
  const { path, markers } = requireRecord(getTrack(database, settings.trackId), "trail");
  return { path, corridorM: settings.corridorM, lastMarker: markers[markers.length - 1] };
}

/**
 * The data of one recording. Each change takes effect in memory and is written through at once,
 * so a full disk costs nothing while the process lives.
 */
export class RecordingSession {
  recording: Recording;
  readonly fixLog: FixLog;
  private markers: readonly Marker[];
  private events: readonly WalkEvent[];
  private lastDeliveredTime: EpochMs = 0;
  private readonly writes: WriteQueue;
  private readonly insertFixes: (fixes: readonly Fix[]) => void;

  constructor(
    data: RecordingData,
    private readonly options: SessionOptions,
  ) {
    this.recording = data.recording;
    this.markers = data.markers;
    this.events = data.events;
    this.fixLog = new FixLog(
      data.recording.start,
      loadAutoEndTarget(this.database, data.recording),
    );
    this.fixLog.add(data.fixes);
    this.insertFixes = queries.prepareFixInsert(this.database);
    this.writes = new WriteQueue(options.onWriteFailure);
  }

  get database(): AccountDatabase {
    return this.options.database;
  }

  addFixes(fixes: readonly Fix[]): void {
    const newFixes = this.fixLog.add(this.dropFutureFixes(fixes));
    if (newFixes.length > 0) this.commit(() => this.insertFixes(newFixes));
  }

  update(fields: Partial<Omit<Recording, "id" | "start">>): void {
    const recording = { ...this.recording, ...fields };
    this.recording = recording;
    this.commit(() => queries.upsertRecording(this.database, recording));
  }

  updateLaySettings(fields: Partial<LaySettings>): void {
    const { settings } = this.recording;
    if (settings.kind === "lay") this.update({ settings: { ...settings, ...fields } });
  }

  placeMarker(kind: MarkerKind): void {
    if (this.isDoubleTap(this.markers, kind)) return;
    const { position } = this.fixLog.progress.getFigures();
    if (!position) throw new UserFacingError("No marker placed. GPS has no position yet.");
    if (this.markers.length >= MAX_MARKERS) {
      throw new UserFacingError(`A trail can have at most ${MAX_MARKERS} markers.`);
    }
    const marker: Marker = {
      id: this.database.createId(),
      seq: this.markers.length + 1,
      kind,
      lat: position.lat,
      lon: position.lon,
      t: this.options.clock.now(),
      note: null,
    };
    this.markers = [...this.markers, marker];
    this.commit(() => queries.upsertMarker(this.database, marker));
  }

  setMarkerNote(marker: Marker, note: string | null): void {
    const notedMarker = { ...marker, note };
    this.markers = this.markers.map((item) => (item.id === marker.id ? notedMarker : item));
    this.commit(() => queries.upsertMarker(this.database, notedMarker));
  }

  undoMarker(): void {
    const marker = this.markers.at(-1);
    if (!marker) return;
    this.markers = this.markers.slice(0, -1);
    this.commit(() => queries.deleteMarker(this.database, marker.id));
  }

  addEvent(kind: WalkEventKind): void {
    if (this.isDoubleTap(this.events, kind)) return;
    if (this.events.length >= MAX_WALK_EVENTS) {
      throw new UserFacingError(`A walk can have at most ${MAX_WALK_EVENTS} calls.`);
    }
    const event = { id: this.database.createId(), kind, t: this.options.clock.now() };
    this.events = [...this.events, event];
    this.commit(() => queries.insertEvent(this.database, event));
  }

  undoEvent(): void {
    const event = this.events.at(-1);
    if (!event) return;
    this.events = this.events.slice(0, -1);
    this.commit(() => queries.deleteEvent(this.database, event.id));
  }

  retryWrites(): void {
    if (!this.writes.hasPendingWrites) return;
    this.writes.flush();
    this.options.onChange(this.getLive());
  }

  getData(): RecordingData {
    const { recording, markers, events } = this;
    return { recording, markers, events, fixes: this.fixLog.list() };
  }

  getLive(): LiveRecording {
    const { recording, markers, events } = this;
    const { progress } = this.fixLog;
    const { distanceM, speedMps, position } = progress.getFigures();
    const lastMarker = markers.at(-1);
    return {
      recording,
      markers,
      events,
      distanceM,
      distanceSinceMarkerM: distanceM - (lastMarker ? progress.getDistanceAtM(lastMarker.t) : 0),
      speedMps,
      position,
      polylines: progress.getPolylines(),
      hasPendingWrites: this.writes.hasPendingWrites,
    };
  }

  private isDoubleTap<Entry extends Marker | WalkEvent>(
    entries: readonly Entry[],
    kind: Entry["kind"],
  ): boolean {
    const last = entries.at(-1);
    return last?.kind === kind && this.options.clock.now() - last.t < DOUBLE_TAP_INTERVAL_MS;
  }

  /**
   * Drops each fix that is far ahead of both the clock and the fix delivered before it. The clock
   * alone would drop every fix on a phone whose clock is behind satellite time.
   */
  private dropFutureFixes(fixes: readonly Fix[]): Fix[] {
    const knownTime = Math.max(this.options.clock.now(), this.fixLog.newestTime);
    return fixes.filter((fix) => {
      const isPlausible = fix.t <= Math.max(knownTime, this.lastDeliveredTime) + MAX_TIME_LEAD_MS;
      this.lastDeliveredTime = fix.t;
      return isPlausible;
    });
  }

  private commit(write: () => void): void {
    this.writes.push(write);
    this.options.onChange(this.getLive());
  }
}
