import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useDogs, useRecordCounts } from "@/hooks/data/records";
import { formatCount } from "@/lib/format/labels";

export function ArchiveContents(): ReactElement {
  const dogs = useDogs().data;
  const counts = useRecordCounts().data;
  return (
    <ListGroup
      title="In the archive"
      footnote="Spreadsheets open the CSV files, and map apps open the GPX files. The archive is made on this phone and goes only where you send it."
    >
      <ListRow
        icon="dog"
        title={dogs ? formatCount(dogs.length, "dog") : "Dogs"}
        subtitle="Details, photo and a log as CSV"
      />
      <ListRow
        icon="trail"
        title={counts ? formatCount(counts.trackCount, "trail") : "Trails"}
        subtitle="Route and markers as GPX, with notes and weather"
      />
      <ListRow
        icon="paw"
        title={counts ? formatCount(counts.walkCount, "walk") : "Walks"}
        subtitle="Route as GPX, with results, notes and weather"
      />
      <ListRow icon="user" title="Your profile" subtitle="Name, email and settings" />
    </ListGroup>
  );
}
