import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { SwitchRow } from "@/components/SwitchRow";
import { TrackFields } from "@/components/tracks/TrackFields";
import { useToast } from "@/contexts/ToastContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useUnits } from "@/hooks/useUnits";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { setLayingTime, type TrackDraft } from "@/lib/files/import/trackImport";
import { pickDirtyValues } from "@/lib/forms/dirtyValues";
import {
  createTrackFormSchema,
  toTrackFormInput,
  type TrackFormValues,
} from "@/lib/forms/trackForm";
import { findDuplicateTrack } from "@/lib/storage/importQueries";
import { createTrack } from "@/lib/storage/tracks";

import type { ImportFrame } from "./importFrame";
import { LayingTimeField } from "./LayingTimeField";
import { TrackImportPreview } from "./TrackImportPreview";

interface TrackImportFormProps extends ImportFrame {
  draft: TrackDraft;
  onDirtyChange: (isDirty: boolean) => void;
}

const MISSING_TIME_MESSAGE = "Say when the trail was laid.";

export function TrackImportForm({
  draft,
  leadingFields,
  onDirtyChange,
  onImported,
}: TrackImportFormProps): ReactElement {
  const { track, needsLayingTime } = draft;
  const navigation = useNavigation();
  const { showError } = useToast();
  const units = useUnits();
  const [laidStart, setLaidStart] = useState(needsLayingTime ? null : track.laidStart);
  const [isHideChosen, setIsHideChosen] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTrackFormSchema(units)),
    defaultValues: toTrackFormInput(track, units),
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeave = useUnsavedChangesGuard(isDirty);
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const save = useLocalMutation(createTrack);
  const { data: duplicate, isPending } = useLocalQuery(["duplicateTrack", track.id], (database) =>
    findDuplicateTrack(database, track),
  );
  // A visible file must not reveal a track that is hidden on this phone.
  const isAlwaysHidden = track.hidden || duplicate?.hidden === true;
  const hidden = isAlwaysHidden || isHideChosen;

  function saveTrack(values: TrackFormValues): void {
    if (laidStart === null) return showError(MISSING_TIME_MESSAGE);
    const edits = pickDirtyValues(values, dirtyFields);
    const onSuccess = (): void => {
      allowLeave();
      onImported({ trackId: track.id });
    };
    save.mutate({ ...setLayingTime(track, laidStart), ...edits, hidden }, { onSuccess });
  }

  const footer = (
    <Button
      label={duplicate ? "Save another copy" : "Save trail"}
      variant={duplicate ? "outline" : "primary"}
      disabled={isPending || save.isSuccess}
      isLoading={save.isPending}
      onPress={handleSubmit(saveTrack)}
    />
  );
  return (
    <Screen title="Import a trail" footer={footer}>
      {leadingFields}
      {duplicate && !save.isSuccess && (
        <Notice
          tone="warning"
          title="You already have this trail"
          message={`It is in your log as “${duplicate.name}”.`}
          action={{
            label: "Open it",
            onPress: () => navigation.navigate("TrackDetail", { trackId: duplicate.id }),
          }}
        />
      )}
      {needsLayingTime && (
        <LayingTimeField
          value={laidStart}
          maximum={track.createdAt}
          error={formState.isSubmitted && laidStart === null ? MISSING_TIME_MESSAGE : undefined}
          onChange={setLaidStart}
        />
      )}
      {isPending ? (
        <SkeletonList heights={[260, 80]} />
      ) : (
        <TrackImportPreview draft={draft} isHidden={hidden} />
      )}
      <TrackFields control={control} />
      {!isAlwaysHidden && (
        <ListGroup>
          <SwitchRow
            icon="eye-off"
            title="Hide the trail"
            subtitle="Only its start shows until a walk's result"
            value={isHideChosen}
            onChange={setIsHideChosen}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
