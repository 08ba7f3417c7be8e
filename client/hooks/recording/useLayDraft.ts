import { useMemo, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { TimeRange } from "@/lib/domain/geometry";
import { hasMarkerAtEnd } from "@/lib/recording/autoEnd";
import {
  addEndMarker,
  buildLayDraft,
  type LayDraft,
  restoreDraftEdits,
  trimLayDraft,
} from "@/lib/recording/layDraft";
import type { RecordingSession } from "@/lib/recording/session";
import type { DraftEdits, LaySettings } from "@/lib/recording/types";

export interface LayDraftEditor {
  /** As recorded. */
  wholeDraft: LayDraft;
  /** As it would be saved. */
  draft: LayDraft;
  trim: TimeRange | null;
  setTrim: (trim: TimeRange | null) => void;
  /** Whether the recorded markers leave the end of the trimmed trail unmarked. */
  canAddEndMarker: boolean;
  hasEndMarker: boolean;
  setHasEndMarker: (hasEndMarker: boolean) => void;
}

/** Edits are stored with the recording, so they survive leaving the summary or a kill. */
export function useLayDraft(session: RecordingSession, settings: LaySettings): LayDraftEditor {
  const { createId } = useServices();
  const [wholeDraft] = useState(() => buildLayDraft(session.getData()));
  const [endMarkerId] = useState(createId);
  const edits = useMemo(
    () => restoreDraftEdits(wholeDraft, settings.draftEdits),
    [wholeDraft, settings.draftEdits],
  );
  const { trim, hasEndMarker } = edits;
  const storeEdits = (changes: Partial<DraftEdits>): void =>
    session.updateLaySettings({ draftEdits: { ...edits, ...changes } });

  const drafts = useMemo(() => {
    const trimmed = trimLayDraft(wholeDraft, trim);
    const canAddEndMarker = trimmed.path.length > 0 && !hasMarkerAtEnd(trimmed);
    const draft = canAddEndMarker && hasEndMarker ? addEndMarker(trimmed, endMarkerId) : trimmed;
    return { draft, canAddEndMarker };
  }, [wholeDraft, trim, hasEndMarker, endMarkerId]);

  return {
    ...drafts,
    wholeDraft,
    trim,
    setTrim: (newTrim) => storeEdits({ trim: newTrim }),
    hasEndMarker,
    setHasEndMarker: (isAdded) => storeEdits({ hasEndMarker: isAdded }),
  };
}
