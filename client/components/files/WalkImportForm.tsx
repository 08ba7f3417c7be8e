import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { CorridorField } from "@/components/recording/CorridorField";
import { DogChoice } from "@/components/recording/DogChoice";
import { RelaidField } from "@/components/recording/RelaidField";
import { Screen } from "@/components/Screen";
import { useServices } from "@/contexts/ServicesContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useWalkChoices } from "@/hooks/recording/useWalkChoices";
import { createImportedWalk, type WalkDraft } from "@/lib/files/import/walkImport";
import { shouldAskIfRelaid, type WalkSetupRecords } from "@/lib/recording/walkSetup";
import { findOverlappingWalk } from "@/lib/storage/importQueries";
import { createWalk } from "@/lib/storage/walks";

import type { ImportFrame } from "./importFrame";
import { RecordedByField } from "./RecordedByField";
import { WalkImportPreview } from "./WalkImportPreview";

interface WalkImportFormProps extends ImportFrame {
  draft: WalkDraft;
  records: WalkSetupRecords;
}

export function WalkImportForm({
  draft,
  records,
  leadingFields,
  onImported,
}: WalkImportFormProps): ReactElement {
  const { track, dogs } = records;
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  // Walk setup's rules apply as they would have at the walk's start.
  const { choices, errors, updateChoices, submitChoices } = useWalkChoices(records, draft.start, {
    lineLengthM: 0,
  });
  const save = useLocalMutation(createWalk);
  const { data: duplicate } = useLocalQuery(
    ["overlappingWalk", track.id, draft.start],
    (database) => findOverlappingWalk(database, track.id, draft),
  );

  function saveWalk(): void {
    const settings = submitChoices();
    const walk = createImportedWalk(draft, track, settings, { now: clock.now(), createId });
    save.mutate(walk, { onSuccess: () => onImported({ walkId: walk.id }) });
  }

  const footer = (
    <Button
      label={duplicate ? "Score it again" : "Score walk"}
      variant={duplicate ? "outline" : "primary"}
      disabled={save.isSuccess}
      isLoading={save.isPending}
      onPress={saveWalk}
    />
  );
  return (
    <Screen title="Import a walk" footer={footer}>
      {leadingFields}
      {duplicate && !save.isSuccess && (
        <Notice
          tone="warning"
          title="You already have this walk"
          message="Your log has a walk of this trail at the same time."
          action={{
            label: "Open it",
            onPress: () => navigation.navigate("WalkResult", { walkId: duplicate.id }),
          }}
        />
      )}
      <WalkImportPreview draft={draft} track={track} />
      <DogChoice
        dogs={dogs}
        dogId={choices.dogId}
        error={errors.dog}
        onChange={(dogId) => updateChoices({ dogId })}
      />
      <RecordedByField
        lineLengthM={choices.lineLengthM ?? 0}
        onChange={(lineLengthM) => updateChoices({ lineLengthM })}
      />
      <CorridorField
        corridorM={choices.corridorM}
        onChange={(corridorM) => updateChoices({ corridorM })}
      />
      {shouldAskIfRelaid(track, draft.start) && (
        <RelaidField
          laidStart={track.laidStart}
          value={choices}
          maximum={draft.start}
          error={errors.relaid}
          onChange={updateChoices}
        />
      )}
    </Screen>
  );
}
