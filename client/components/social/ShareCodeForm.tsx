import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SwitchRow } from "@/components/SwitchRow";
import type { TrackSummary } from "@/lib/domain/records";

import { SharedTrackCard } from "./SharedTrackCard";

interface ShareCodeFormProps {
  track: TrackSummary;
  onCreate: (isBlind: boolean) => Promise<void>;
}

export function ShareCodeForm({ track, onCreate }: ShareCodeFormProps): ReactElement {
  const [isBlindChosen, setIsBlindChosen] = useState(false);
  const isBlind = isBlindChosen || track.hidden;
  return (
    <>
      <SharedTrackCard track={track} outline={isBlind ? null : track.outline} />
      <ListGroup footnote="Anyone with the code gets their own copy of this trail. It works for 30 days, or until you revoke it.">
        {track.hidden ? (
          <ListRow
            icon="eye-off"
            title="Goes blind"
            subtitle="This trail is hidden, so the handler sees only its start."
          />
        ) : (
          <SwitchRow
            icon="eye-off"
            title="Send blind"
            subtitle="The handler sees only the start. It is hidden among your trails too."
            value={isBlindChosen}
            onChange={setIsBlindChosen}
          />
        )}
      </ListGroup>
      <Button label="Create code" icon="hash" onPress={() => onCreate(isBlind)} />
    </>
  );
}
