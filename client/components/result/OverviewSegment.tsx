import type { ReactElement } from "react";

import { hasUsableFixes } from "@/lib/result/recordingFaults";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SwitchRow } from "@/components/SwitchRow";
import { EventList } from "./EventList";
import { ExcursionList } from "./ExcursionList";
import { RecordingNotices } from "./RecordingNotices";
import type { ExcursionSelection, ResultProps } from "./types";
import { WalkFacts } from "./WalkFacts";

export function OverviewSegment(props: ResultProps & ExcursionSelection): ReactElement {
  const { walk, analysis, editing } = props;
  return (
    <>
      <RecordingNotices {...props} />
      {(editing || walk.notes) && (
        <ListGroup>
          <ListRow
            icon="edit-3"
            title={walk.notes ? "Notes" : "Add notes"}
            subtitle={walk.notes ?? "What went well, and what to train next"}
            onPress={editing?.openNotes}
          />
          {editing && (
            <SwitchRow
              icon="users"
              title="Post to feed"
              subtitle="Friends see it, with your notes"
              value={walk.shared}
              onChange={editing.setShared}
            />
          )}
        </ListGroup>
      )}
      <WalkFacts {...props} />
      {hasUsableFixes(analysis) && <ExcursionList {...props} />}
      <EventList {...props} />
    </>
  );
}
