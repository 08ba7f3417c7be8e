import { type ReactElement, useState } from "react";

import { RecordLoader } from "@/components/RecordLoader";
import { CorridorField } from "@/components/recording/CorridorField";
import { DogChoice } from "@/components/recording/DogChoice";
import { IdleGate } from "@/components/recording/IdleGate";
import { LineLengthField } from "@/components/recording/LineLengthField";
import { RelaidField } from "@/components/recording/RelaidField";
import { SetupScreen } from "@/components/recording/SetupScreen";
import { WalkOptions } from "@/components/recording/WalkOptions";
import { WalkTrackCard } from "@/components/recording/WalkTrackCard";
import { useServices } from "@/contexts/ServicesContext";
import { useUser } from "@/contexts/SessionContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useRecorder } from "@/hooks/recording/useRecorder";
import { useNow } from "@/hooks/useNow";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import { UserFacingError } from "@/lib/errors";
import {
  getWalkSetupErrors,
  loadWalkSetup,
  resolveChoices,
  shouldAskIfRelaid,
  toWalkSettings,
  type WalkChoices,
  type WalkSetupRecords,
} from "@/lib/recording/walkSetup";
import type { ScreenProps } from "@/navigation/types";

const TITLE = "New walk";

function WalkSetupForm({ records }: { records: WalkSetupRecords }): ReactElement {
  const { track, dogs } = records;
  const { notifications } = useServices();
  const recorder = useRecorder();
  const now = useNow(MS_PER_MINUTE);
  const context = { ...records, user: useUser(), now };
  const [changes, setChanges] = useState<Partial<WalkChoices>>({});
  const [hasTriedStart, setHasTriedStart] = useState(false);
  const choices = resolveChoices(context, changes);
  const errors = getWalkSetupErrors(choices, track);
  const shownErrors = hasTriedStart ? errors : {};
  const change = (fields: Partial<WalkChoices>): void => setChanges({ ...changes, ...fields });

  async function startWalk(requireAccess: () => Promise<void>): Promise<void> {
    setHasTriedStart(true);
    const firstError = Object.values(errors).at(0);
    if (firstError) throw new UserFacingError(firstError);
    await requireAccess();
    // For Android's recording notification, and for alerts while the screen is off.
    await notifications.requestAccess();
    await recorder.start(toWalkSettings(choices, context));
  }

  const isOld = shouldAskIfRelaid(track, now);
  const relaidField = (
    <RelaidField
      laidStart={track.laidStart}
      value={choices}
      maximum={now}
      error={shownErrors.relaid}
      onChange={change}
    />
  );
  return (
    <SetupScreen kind="walk" title={TITLE} startLabel="Start" onStart={startWalk}>
      <WalkTrackCard track={track} now={now} />
      <DogChoice
        dogs={dogs}
        dogId={choices.dogId}
        error={shownErrors.dog}
        onChange={(dogId) => change({ dogId, lineLengthM: null })}
      />
      {choices.dogId && (
        <LineLengthField
          lineLengthM={choices.lineLengthM}
          error={shownErrors.line}
          onChange={(lineLengthM) => change({ lineLengthM })}
        />
      )}
      {isOld && relaidField}
      <CorridorField
        corridorM={choices.corridorM}
        onChange={(corridorM) => change({ corridorM })}
      />
      <WalkOptions track={track} choices={choices} onChange={change} />
      {!isOld && relaidField}
    </SetupScreen>
  );
}

export function WalkSetupScreen({ route }: ScreenProps<"WalkSetup">): ReactElement {
  const { trackId } = route.params;
  const query = useLocalQuery(["walkSetup", trackId], (database) =>
    loadWalkSetup(database, trackId),
  );
  return (
    <IdleGate title={TITLE}>
      <RecordLoader query={query} noun="Trail">
        {(records) => <WalkSetupForm records={records} />}
      </RecordLoader>
    </IdleGate>
  );
}
