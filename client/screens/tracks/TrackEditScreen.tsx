import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { TrackFields } from "@/components/tracks/TrackFields";
import { TrackNoteFields } from "@/components/tracks/TrackNoteFields";
import { useSession } from "@/contexts/SessionContext";
import { useTrackSummary } from "@/hooks/data/records";
import { useUnits } from "@/hooks/useUnits";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { TrackSummary } from "@/lib/domain/records";
import { pickDirtyValues } from "@/lib/forms/dirtyValues";
import {
  createTrackFormSchema,
  toTrackFormInput,
  type TrackFormValues,
} from "@/lib/forms/trackForm";
import { updateTrack } from "@/lib/storage/tracks";
import type { ScreenProps } from "@/navigation/types";

function TrackForm({ track }: { track: TrackSummary }): ReactElement {
  const navigation = useNavigation();
  const { database } = useSession();
  const units = useUnits();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTrackFormSchema(units)),
    defaultValues: toTrackFormInput(track, units),
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeave = useUnsavedChangesGuard(isDirty);

  function saveTrack(values: TrackFormValues): void {
    const update = pickDirtyValues(values, dirtyFields);
    updateTrack(database, track.id, update);
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen title="Edit trail" footer={<Button label="Save" onPress={handleSubmit(saveTrack)} />}>
      <TrackFields control={control} />
      <TrackNoteFields control={control} isHidden={track.hidden} />
    </Screen>
  );
}

export function TrackEditScreen({ route }: ScreenProps<"TrackEdit">): ReactElement {
  return (
    <RecordLoader query={useTrackSummary(route.params.trackId)} noun="Trail">
      {(track) => <TrackForm track={track} />}
    </RecordLoader>
  );
}
