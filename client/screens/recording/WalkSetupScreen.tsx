import type { ReactElement } from "react";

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
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useRecorder } from "@/hooks/recording/useRecorder";
import { useWalkChoices } from "@/hooks/recording/useWalkChoices";
import { useNow } from "@/hooks/useNow";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import { loadWalkSetup, shouldAskIfRelaid, type WalkSetupRecords } from "@/lib/recording/walkSetup";
import type { ScreenProps } from "@/navigation/types";

const TITLE = "New walk";

function WalkSetupForm({ records }: { records: WalkSetupRecords }): ReactElement {
  const { track, dogs } = records;
  const { notifications } = useServices();
  const recorder = useRecorder();
  const now = useNow(MS_PER_MINUTE);
  const { choices, errors, updateChoices, submitChoices } = useWalkChoices(records, now);

  async function startWalk(requireAccess: () => Promise<void>): Promise<void> {
    const settings = submitChoices();
    await requireAccess();
    // For Android's recording notification, and for alerts while the screen is off.
    await notifications.requestAccess();
    await recorder.start(settings);
  }

  const isOld = shouldAskIfRelaid(track, now);
  const relaidField = (
    <RelaidField
      laidStart={track.laidStart}
      value={choices}
      maximum={now}
      error={errors.relaid}
      onChange={updateChoices}
    />
  );
  return (
    <SetupScreen kind="walk" title={TITLE} startLabel="Start" onStart={startWalk}>
      <WalkTrackCard track={track} now={now} />
      <DogChoice
        dogs={dogs}
        dogId={choices.dogId}
        error={errors.dog}
        onChange={(dogId) => updateChoices({ dogId, lineLengthM: null })}
      />
      {choices.dogId && (
        <LineLengthField
          lineLengthM={choices.lineLengthM}
          error={errors.line}
          onChange={(lineLengthM) => updateChoices({ lineLengthM })}
        />
      )}
      {isOld && relaidField}
      <CorridorField
        corridorM={choices.corridorM}
        onChange={(corridorM) => updateChoices({ corridorM })}
      />
      <WalkOptions track={track} choices={choices} onChange={updateChoices} />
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
