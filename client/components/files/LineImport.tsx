import { type ReactElement, useCallback, useState } from "react";

import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useImportDraft } from "@/hooks/files/useImportDraft";
import { useConfirmDiscard } from "@/hooks/useUnsavedChangesGuard";
import type { GpxLine, GpxWaypoint } from "@/lib/files/gpx/types";
import { createTrackDraft, type ImportContext } from "@/lib/files/import/trackImport";
import { createWalkDraft } from "@/lib/files/import/walkImport";

import type { ImportFrame } from "./importFrame";
import { ImportRefusal } from "./ImportRefusal";
import { TrackImportForm } from "./TrackImportForm";
import { WalkTrackChoice } from "./WalkTrackChoice";

interface LineImportProps extends Omit<ImportFrame, "leadingFields"> {
  line: GpxLine;
  waypoints: GpxWaypoint[];
  /** With it, the line can only be a walk of that track. */
  trackId?: string;
}

type KindImportProps = LineImportProps & ImportFrame;
type TrackImportProps = KindImportProps & { onDirtyChange: (isDirty: boolean) => void };
type Kind = "track" | "walk";

const KIND_OPTIONS = [
  { value: "track", label: "A trail", icon: "trail" },
  { value: "walk", label: "A dog's walk", icon: "dog" },
] as const;

function TrackImport({ line, waypoints, ...frame }: TrackImportProps): ReactElement {
  const { draft, error } = useImportDraft(
    useCallback(
      (context: ImportContext) => createTrackDraft(line, waypoints, context),
      [line, waypoints],
    ),
  );
  if (draft) return <TrackImportForm draft={draft} {...frame} />;
  return (
    <Screen title="Import a trail">
      {frame.leadingFields}
      <ImportRefusal title="This can't be a trail" message={error.message} />
    </Screen>
  );
}

function WalkImport({ line, trackId, ...frame }: KindImportProps): ReactElement {
  const { draft, error } = useImportDraft(
    useCallback((context: ImportContext) => createWalkDraft(line, context), [line]),
  );
  if (draft) return <WalkTrackChoice draft={draft} trackId={trackId} {...frame} />;
  return (
    <Screen title="Import a walk">
      {frame.leadingFields}
      <ImportRefusal title="This can't be a walk" message={error.message} trackId={trackId} />
    </Screen>
  );
}

/** The screen that previews one line of a file and saves it as a track or as a walk. */
export function LineImport(props: LineImportProps): ReactElement {
  const { line, trackId } = props;
  // An exported trail is always a trail, from whichever screen its file was picked.
  const isWalk = !line.trackExtension && (trackId !== undefined || line.isExportedWalk);
  const [kind, setKind] = useState<Kind>(isWalk ? "walk" : "track");
  const [isTrackFormDirty, setIsTrackFormDirty] = useState(false);
  const confirmDiscard = useConfirmDiscard();

  async function changeKind(newKind: Kind): Promise<void> {
    const dropsEdits = kind === "track" && newKind === "walk" && isTrackFormDirty;
    if (!dropsEdits || (await confirmDiscard())) setKind(newKind);
  }

  const kindSwitch = !line.trackExtension && trackId === undefined && (
    <SegmentedControl label="Import as" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
  );
  return kind === "track" ? (
    <TrackImport {...props} leadingFields={kindSwitch} onDirtyChange={setIsTrackFormDirty} />
  ) : (
    <WalkImport {...props} leadingFields={kindSwitch} />
  );
}
