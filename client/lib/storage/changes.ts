import type { EncodedPath } from "@/lib/domain/pathCodec";
import type { Dog, Track, User, WalkSummary } from "@/lib/domain/records";

/** A track in the form that it has on the wire. */
export type EncodedTrack = Omit<Track, "path"> & { path: EncodedPath };

/** One field on the wire, so that a walk's metrics always belong to its path. */
export type WalkRecording = Pick<WalkSummary, "trim" | "outline" | "metrics"> & {
  path: EncodedPath;
};

/** A walk in the form that it has on the wire. */
export type EncodedWalk = Omit<WalkSummary, keyof WalkRecording> & { recording: WalkRecording };

export type UserUpdate = Partial<
  Pick<User, "units" | "defaultCorridorM"> & { displayName: string }
>;

export type DogUpdate = Partial<
  Pick<Dog, "name" | "breed" | "birthDate" | "archived" | "lineLengthM">
>;

export type TrackUpdate = Partial<
  Pick<
    Track,
    "name" | "type" | "bloodMl" | "hidden" | "notes" | "startNote" | "dogId" | "targetAgeH"
  >
>;

export type EncodedWalkUpdate = Partial<
  Pick<
    EncodedWalk,
    "dogId" | "lineLengthM" | "recording" | "notes" | "shared" | "events" | "markerOverrides"
  > & { state: "closed"; outcome: NonNullable<EncodedWalk["outcome"]> }
>;

interface FieldsByKind {
  "user.update": UserUpdate;
  "dog.create": Omit<Dog, "id" | "photoUrl">;
  "dog.update": DogUpdate;
  "dog.delete": Record<string, never>;
  /** Sent to the photo routes, not in a sync batch. Null removes the photo. */
  "dog.photo": { jpegBase64: string | null };
  "track.create": Omit<EncodedTrack, "id">;
  "track.update": TrackUpdate;
  "track.delete": { walkIds: string[] };
  "walk.create": Omit<EncodedWalk, "id" | "walkWeather" | "ageingWeather">;
  "walk.update": EncodedWalkUpdate;
  "walk.discard": Record<string, never>;
}

/** One operation on one record. */
export type Edit = {
  [Kind in keyof FieldsByKind]: { kind: Kind; recordId: string; fields: FieldsByKind[Kind] };
}[keyof FieldsByKind];

/** An edit in the outbox. The server applies each `id` at most once. */
export type Change = Edit & { id: string };

export interface Tombstone {
  entity: "dog" | "track" | "walk";
  id: string;
}
