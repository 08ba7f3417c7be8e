import type { ReactElement } from "react";

import { useCollapsedRows } from "@/hooks/useCollapsedRows";
import { useUnits } from "@/hooks/useUnits";
import type { Excursion } from "@/lib/analysis/types";
import { formatShortDistance } from "@/lib/format/units";
import { describeExcursion } from "@/lib/result/descriptions";

import { Icon } from "@/components/icons/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import type { ExcursionSelection, ResultProps } from "./types";

const COLLAPSED_ROW_COUNT = 5;

export function ExcursionList({
  analysis: { excursions, corridorM },
  replay,
  selectedStart,
  onSelect,
}: ResultProps & ExcursionSelection): ReactElement {
  const units = useUnits();
  const { shownItems, showAllRow } = useCollapsedRows(excursions, COLLAPSED_ROW_COUNT);

  function toggleSelection({ start, peak }: Excursion): void {
    onSelect(start === selectedStart ? null : start);
    replay.getState().seek(peak.t);
  }

  return (
    <ListGroup title="Excursions">
      {excursions.length === 0 && (
        <ListRow
          icon="check"
          title="Never left the corridor"
          subtitle={`${formatShortDistance(corridorM, units)} on each side of the trail`}
        />
      )}
      {shownItems.map((excursion) => (
        <ListRow
          key={excursion.start}
          icon={excursion.side === "left" ? "arrow-up-left" : "arrow-up-right"}
          title={`${formatShortDistance(excursion.maxDevM, units)} to the ${excursion.side}`}
          subtitle={describeExcursion(excursion, units)}
          trailing={
            <Icon
              name={excursion.start === selectedStart ? "zoom-out" : "zoom-in"}
              color={excursion.start === selectedStart ? "action" : "textSecondary"}
            />
          }
          onPress={() => toggleSelection(excursion)}
        />
      ))}
      {showAllRow}
    </ListGroup>
  );
}
