import { type ReactElement, useState } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { MarkerIcon } from "@/components/MarkerIcon";
import type { Marker } from "@/lib/domain/records";
import { formatMarkerTitle } from "@/lib/format/labels";

interface MarkerListProps {
  markers: readonly Marker[];
}

const COLLAPSED_ROW_COUNT = 8;

/** A trail's markers in the order that they were laid. */
export function MarkerList({ markers }: MarkerListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMarkers = isExpanded ? markers : markers.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListGroup>
      {shownMarkers.map((marker) => (
        <ListRow
          key={marker.id}
          leading={<MarkerIcon kind={marker.kind} />}
          title={formatMarkerTitle(marker)}
          subtitle={marker.note ?? undefined}
        />
      ))}
      {shownMarkers.length < markers.length && (
        <ListRow
          icon="chevron-down"
          title={`Show all ${markers.length} markers`}
          trailing={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
