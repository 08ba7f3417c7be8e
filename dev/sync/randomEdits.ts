import { scoreWalk } from "@/lib/analysis/walkAnalysis";
import { OUTCOMES, type Walk } from "@/lib/domain/records";
import type { AccountDatabase } from "@/lib/storage/database";
import { createDog, deleteDog, listDogs, updateDog } from "@/lib/storage/dogs";
import { tracks, walks } from "@/lib/storage/schema";
import { createTrack, deleteTrack, getTrack, updateTrack } from "@/lib/storage/tracks";
import { updateUser } from "@/lib/storage/user";
import { closeWalk, createWalk, discardWalk, getWalk, updateWalk } from "@/lib/storage/walks";

import type { SeededRandom } from "../fixtures/random";
import { buildDog, buildTrack, buildWalk } from "../fixtures/records";

/** What the users did, from which a test derives what has to be left at the end. */
export class EditLog {
  readonly createdIds = new Set<string>();
  /** Records that a user deleted or discarded. Some survive, by the sync rules. */
  readonly removedIds = new Set<string>();
  /** Walks that a user saw and deleted with their track. None may survive. */
  readonly confirmedWalkIds = new Set<string>();
  readonly closedWalkIds = new Set<string>();
  /** By track id, the last value of the one field that only one phone writes. */
  readonly lastTexts = { notes: new Map<string, string>(), startNote: new Map<string, string>() };
}

interface Editor {
  database: AccountDatabase;
  ownField: keyof EditLog["lastTexts"];
  random: SeededRandom;
  log: EditLog;
}

/** Edits go to the newest records, so that two phones often change the same one. */
const CONTESTED_RECORD_COUNT = 5;
const SHORT_TRAIL = buildTrack({ steps: [{ to: [0, 60] }] });

function pickRecent<Row extends { createdAt: number }>(
  { random }: Editor,
  rows: Row[],
): Row | undefined {
  const newestFirst = [...rows].sort((a, b) => b.createdAt - a.createdAt);
  return random.pick(newestFirst.slice(0, CONTESTED_RECORD_COUNT));
}

/** Makes one random edit on the editor's phone. Returns false if it lacked a record to edit. */
export function makeRandomEdit(editor: Editor): boolean {
  const { database, random, log, ownField } = editor;
  const text = `Text ${random.between(0, 1)}`;
  const createdAt = SHORT_TRAIL.createdAt + log.createdIds.size;
  const allWalks = database.select().from(walks).all();
  const dog = pickRecent(editor, listDogs(database));
  const track = pickRecent(editor, database.select().from(tracks).all());
  const walk = pickRecent(editor, allWalks);
  const openWalk = pickRecent(
    editor,
    allWalks.filter(({ state }) => state === "review"),
  );

  function createId(): string {
    const id = database.createId();
    log.createdIds.add(id);
    return id;
  }
  function addTrack(): void {
    const markers = SHORT_TRAIL.markers.map((marker) => ({ ...marker, id: database.createId() }));
    const dogId = random.pick([dog?.id ?? null, null]);
    createTrack(database, { ...SHORT_TRAIL, id: createId(), markers, dogId, createdAt });
  }
  function addWalk(trackId: string, walkDog: NonNullable<typeof dog>): void {
    const fields = { id: createId(), state: "review", createdAt } as const;
    createWalk(database, buildWalk(getTrack(database, trackId)!, walkDog, fields));
  }
  function writeOwnField(trackId: string): void {
    updateTrack(database, trackId, { [ownField]: text });
    log.lastTexts[ownField].set(trackId, text);
  }
  function removeTrack(trackId: string): void {
    const walkIds = allWalks.filter((row) => row.trackId === trackId).map((row) => row.id);
    deleteTrack(database, trackId);
    for (const id of [trackId, ...walkIds]) log.removedIds.add(id);
    for (const id of walkIds) log.confirmedWalkIds.add(id);
  }
  function trimWalk(fullWalk: Walk): void {
    const trim = {
      start: fullWalk.start,
      end: Math.round(random.between(fullWalk.start, fullWalk.end)),
    };
    updateWalk(database, fullWalk.id, { trim, ...scoreWalk(SHORT_TRAIL, { ...fullWalk, trim }) });
  }
  function finishWalk(walkId: string): void {
    closeWalk(database, walkId, { outcome: random.pick(OUTCOMES) });
    log.closedWalkIds.add(walkId);
  }
  function removeRecord(
    remove: (database: AccountDatabase, id: string) => unknown,
    id: string,
  ): void {
    remove(database, id);
    log.removedIds.add(id);
  }

  const edit = random.pick([
    () => updateUser(database, { displayName: text }),
    () => createDog(database, buildDog({ id: createId(), createdAt })),
    dog && (() => updateDog(database, dog.id, { name: text, archived: false })),
    dog && (() => removeRecord(deleteDog, dog.id)),
    addTrack,
    addTrack,
    track && (() => updateTrack(database, track.id, { name: text, dogId: dog?.id })),
    track && (() => writeOwnField(track.id)),
    track && (() => removeTrack(track.id)),
    track && dog && (() => addWalk(track.id, dog)),
    track && dog && (() => addWalk(track.id, dog)),
    track && dog && (() => addWalk(track.id, dog)),
    walk && (() => updateWalk(database, walk.id, { notes: text })),
    openWalk && dog && (() => updateWalk(database, openWalk.id, { dogId: dog.id })),
    openWalk && (() => trimWalk(getWalk(database, openWalk.id)!)),
    openWalk && (() => finishWalk(openWalk.id)),
    openWalk && (() => removeRecord(discardWalk, openWalk.id)),
  ]);
  edit?.();
  return edit !== undefined;
}
