import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useUnits } from "@/hooks/useUnits";
import { findGaps } from "@/lib/analysis/gaps";
import { MIN_TRACK_LENGTH_M } from "@/lib/domain/limits";
import { formatCount } from "@/lib/format/labels";
import { formatShortDistance } from "@/lib/format/units";
import { getDraftProblem, type LayDraft } from "@/lib/recording/layDraft";

interface LayDraftNoticesProps {
  draft: LayDraft;
  isAtTimeLimit: boolean;
  onAddEndMarker: () => void;
}

/** Why the trail cannot be saved, and what the layer should know before saving it. */
export function LayDraftNotices({
  draft,
  isAtTimeLimit,
  onAddEndMarker,
}: LayDraftNoticesProps): ReactElement {
  const units = useUnits();
  const problem = getDraftProblem(draft);
  const gapCount = findGaps(draft.path).length;
  const minLength = formatShortDistance(MIN_TRACK_LENGTH_M, units);
  return (
    <>
      {problem === "too_short" && (
        <Notice
          tone="danger"
          title="Too short to save"
          message={`A trail must be at least ${minLength} long. Continue laying, or discard it.`}
        />
      )}
      {problem === "no_marker" && (
        <Notice
          tone="danger"
          title="No markers"
          message="A trail needs at least one marker before it can be saved."
          action={{ label: "Add an end marker", onPress: onAddEndMarker }}
        />
      )}
      {isAtTimeLimit && (
        <Notice
          icon="clock"
          title="Recording stopped after 6 hours"
          message="Everything up to then is kept. Trim off what is not part of the trail."
        />
      )}
      {gapCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(gapCount, "gap")} in the recording`}
          message="The trail is dashed where it was not recorded."
        />
      )}
    </>
  );
}
