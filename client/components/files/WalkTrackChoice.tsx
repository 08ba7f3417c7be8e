import { type ReactElement, useMemo, useState } from "react";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { ErrorState } from "@/components/ErrorState";
import { Field } from "@/components/Field";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useUnits } from "@/hooks/useUnits";
import { findWalkMismatch, type WalkDraft } from "@/lib/files/import/walkImport";
import { formatShortDate } from "@/lib/format/time";
import { loadWalkSetup } from "@/lib/recording/walkSetup";
import { listTracksNearPath } from "@/lib/storage/importQueries";

import type { ImportFrame } from "./importFrame";
import { ImportRefusal } from "./ImportRefusal";
import { WalkImportForm } from "./WalkImportForm";

interface WalkTrackChoiceProps extends ImportFrame {
  draft: WalkDraft;
  /** Without it, the user chooses among the tracks near the recording. */
  trackId?: string;
}

const NO_TRACK_MESSAGE =
  "None of your trails was laid here before this recording. Lay or import the trail first.";

/** Settles which track the walk belongs to, then shows the form, or why it does not fit. */
export function WalkTrackChoice({ draft, trackId, ...frame }: WalkTrackChoiceProps): ReactElement {
  const units = useUnits();
  const [chosenId, setChosenId] = useState(trackId);
  const query = useLocalQuery(["walkImport", draft.start, trackId, chosenId], (database) => {
    const candidates = trackId ? [] : listTracksNearPath(database, draft.path);
    const id = chosenId ?? candidates.at(0)?.id;
    return { candidates, records: id ? loadWalkSetup(database, id) : null };
  });
  const { candidates = [], records } = query.data ?? {};
  const track = records?.track;
  const mismatch = useMemo(
    () => (track ? findWalkMismatch(draft, track, units) : NO_TRACK_MESSAGE),
    [draft, track, units],
  );

  const leadingFields = (
    <>
      {frame.leadingFields}
      {candidates.length > 0 && (
        <Field label="Trail">
          <ChipRow label="Trail" isScrollable>
            {candidates.map(({ id, name, type, laidStart }) => (
              <Chip
                key={id}
                label={`${name} · ${formatShortDate(laidStart)}`}
                icon={type}
                isSelected={id === track?.id}
                onPress={() => setChosenId(id)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
  if (records && mismatch === null) {
    return (
      <WalkImportForm {...frame} leadingFields={leadingFields} draft={draft} records={records} />
    );
  }
  return (
    <Screen title="Import a walk">
      {leadingFields}
      {query.isPending && <SkeletonList heights={[240, 80]} />}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && mismatch && (
        <ImportRefusal
          title={track ? "This isn't a walk of that trail" : "No trail to score it against"}
          message={mismatch}
          trackId={trackId}
        />
      )}
    </Screen>
  );
}
