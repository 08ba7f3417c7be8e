import type { ReactElement } from "react";

import { applyCorrections } from "@/lib/analysis/corrections";
import { MARKER_KINDS, type MarkerKind } from "@/lib/domain/records";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import { MarkerRow } from "./MarkerRow";
import type { ResultProps } from "./types";

const GROUP_TITLES: Record<MarkerKind, string> = {
  wound: "Wound beds",
  blood: "Blood",
  corner: "Corners",
  stop: "Stopping points",
  other: "Other",
};

export function MarkersSegment(props: ResultProps): ReactElement {
  const results = applyCorrections(props.analysis, props.walk);
  const groups = MARKER_KINDS.map((kind) => ({
    kind,
    members: results.filter((result) => result.marker.kind === kind),
  })).filter((group) => group.members.length > 0);

  return (
    <>
      {groups.map(({ kind, members }) => (
        <ListGroup key={kind} title={GROUP_TITLES[kind]}>
          {members.map((result) => (
            <MarkerRow key={result.marker.id} {...props} result={result} />
          ))}
        </ListGroup>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        A marker is worked when the dog stops at it. A corner that it took, and the end, are not
        counted as misses.
        {props.editing && " You saw more than the GPS did: tap a verdict to correct it."}
      </AppText>
    </>
  );
}
