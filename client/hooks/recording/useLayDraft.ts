import { useMemo, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { TimeRange } from "@/lib/domain/geometry";
import { hasMarkerAtEnd } from "@/lib/recording/autoEnd";
import { addEndMarker, buildLayDraft, type LayDraft, trimLayDraft } from "@/lib/recording/layDraft";
import type { RecordingSession } from "@/lib/recording/session";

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

export function useLayDraft(session: RecordingSession): LayDraftEditor {
  const { createId } = useServices();
  const [wholeDraft] = useState(() => buildLayDraft(session.getData()));
  const [endMarkerId] = useState(createId);
  const [trim, setTrim] = useState<TimeRange | null>(null);
  const [hasEndMarker, setHasEndMarker] = useState(false);

  const drafts = useMemo(() => {
    const trimmed = trimLayDraft(wholeDraft, trim);
    const canAddEndMarker = trimmed.path.length > 0 && !hasMarkerAtEnd(trimmed);
    const draft = canAddEndMarker && hasEndMarker ? addEndMarker(trimmed, endMarkerId) : trimmed;
    return { draft, canAddEndMarker };
  }, [wholeDraft, trim, hasEndMarker, endMarkerId]);

  return { ...drafts, wholeDraft, trim, setTrim, hasEndMarker, setHasEndMarker };
}
