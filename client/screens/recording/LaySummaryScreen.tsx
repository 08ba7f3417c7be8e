import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { LayDraftFigures } from "@/components/recording/LayDraftFigures";
import { LayDraftMap } from "@/components/recording/LayDraftMap";
import { LayDraftNotices } from "@/components/recording/LayDraftNotices";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { MarkerList } from "@/components/tracks/MarkerList";
import { TrackFields } from "@/components/tracks/TrackFields";
import { TrackNoteFields } from "@/components/tracks/TrackNoteFields";
import { WeatherCard } from "@/components/WeatherCard";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useWeatherPreview } from "@/hooks/data/useWeather";
import { useDiscardLay } from "@/hooks/recording/useDiscardLay";
import { useLayDraft } from "@/hooks/recording/useLayDraft";
import { useLaySummaryForm } from "@/hooks/recording/useLaySummaryForm";
import { useRecorder, useRecorderState } from "@/hooks/recording/useRecorder";
import type { TrackFormValues } from "@/lib/forms/trackForm";
import { getDraftProblem } from "@/lib/recording/layDraft";
import { hasReachedTimeLimit } from "@/lib/recording/rules";
import type { RecordingSession } from "@/lib/recording/session";
import type { LaySettings } from "@/lib/recording/types";
import { replaceRecordingRoutes } from "@/navigation/recordingRoutes";

interface LaySummaryProps {
  session: RecordingSession;
  settings: LaySettings;
}

function LaySummary({ session, settings }: LaySummaryProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const recorder = useRecorder();
  const discardLay = useDiscardLay();
  const editor = useLayDraft(session, settings);
  const { draft, wholeDraft } = editor;
  const { control, handleSubmit } = useLaySummaryForm(session, settings);
  const weather = useWeatherPreview(wholeDraft.path.at(0) ?? null, wholeDraft.laidStart);
  const { recording } = session;
  const problem = getDraftProblem(draft);

  async function saveTrack(values: TrackFormValues): Promise<void> {
    const trackId = recording.id;
    await recorder.saveLay({
      id: trackId,
      settings: { ...settings, ...values },
      draft,
      layWeather: editor.trim ? null : (weather.data ?? null),
    });
    navigation.dispatch(replaceRecordingRoutes({ name: "TrackDetail", params: { trackId } }));
  }

  const footer = (
    <View style={styles.actions}>
      {!hasReachedTimeLimit(recording, clock.now()) && (
        <Button
          label="Continue"
          accessibilityLabel="Continue laying"
          variant={problem ? "primary" : "secondary"}
          onPress={handleSubmit(() => recorder.resume())}
          style={styles.action}
        />
      )}
      <Button
        label="Save trail"
        disabled={problem !== null}
        onPress={handleSubmit(saveTrack)}
        style={styles.action}
      />
    </View>
  );
  return (
    <Screen
      title="Your trail"
      headerRight={<IconButton label="Discard trail" icon="trash-2" onPress={discardLay} />}
      footer={footer}
    >
      {wholeDraft.path.length > 0 && <LayDraftMap editor={editor} />}
      <LayDraftNotices
        draft={draft}
        isAtTimeLimit={recording.stop?.reason === "time_limit"}
        onAddEndMarker={() => editor.setHasEndMarker(true)}
      />
      <LayDraftFigures draft={draft} settings={settings} />
      <ListGroup>
        {editor.canAddEndMarker && !problem && (
          <SwitchRow
            icon="flag"
            title="Add an end marker"
            subtitle="Lets a walk end by itself"
            value={editor.hasEndMarker}
            onChange={editor.setHasEndMarker}
          />
        )}
        <SwitchRow
          icon="eye-off"
          title="Hide the trail"
          subtitle="The handler sees only the start"
          value={settings.hidden}
          onChange={(hidden) => session.updateLaySettings({ hidden })}
        />
      </ListGroup>
      <TrackFields control={control} />
      <TrackNoteFields control={control} />
      {draft.markers.length > 0 && (
        <Section title="Markers">
          <MarkerList markers={draft.markers} />
        </Section>
      )}
      {draft.path.length > 0 && (
        <WeatherCard title="Weather when laid" weather={weather.data ?? null} isPending />
      )}
    </Screen>
  );
}

export function LaySummaryScreen(): ReactElement | null {
  const { session } = useRecorder();
  const settings = useRecorderState((state) => state.live?.recording.settings);
  if (!session || settings?.kind !== "lay") return null;
  return <LaySummary session={session} settings={settings} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
