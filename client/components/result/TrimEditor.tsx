import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useWalkAnalysis } from "@/hooks/result/useWalkAnalysis";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import type { TimeRange } from "@/lib/domain/geometry";
import type { Track, Walk } from "@/lib/domain/records";
import { formatNumber } from "@/lib/format/units";
import { describeTrim } from "@/lib/result/descriptions";
import { hasUsableFixes } from "@/lib/result/recordingFaults";
import { isSameRange } from "@/lib/result/trimRange";
import { rescoreWalk } from "@/lib/result/walkEdits";
import { updateWalk } from "@/lib/storage/walks";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ResultFigures } from "./ResultFigures";
import { TrimMap } from "./TrimMap";
import { TrimSlider } from "@/components/TrimSlider";

interface TrimEditorProps {
  track: Track;
  walk: Walk;
  /** The whole recording. */
  range: TimeRange;
}

/** An analysis blocks the thread that moves the handles, so it waits until they are at rest. */
const ANALYSIS_DELAY_MS = 200;

export function TrimEditor({ track, walk, range }: TrimEditorProps): ReactElement {
  const navigation = useNavigation();
  const { suggestedTrim } = useWalkAnalysis(track, { ...walk, trim: null });
  const [trim, setTrim] = useState(walk.trim ?? suggestedTrim ?? range);
  const isWhole = isSameRange(trim, range);
  const isSuggested = suggestedTrim !== null && isSameRange(trim, suggestedTrim);
  const analyzedTrim = useDebouncedValue(trim, ANALYSIS_DELAY_MS);
  const analysis = useWalkAnalysis(track, { ...walk, trim: analyzedTrim });
  const isScored = hasUsableFixes(analysis);
  const {
    mutate: saveTrim,
    isPending,
    isSuccess,
  } = useLocalMutation((database) =>
    updateWalk(database, walk.id, rescoreWalk(track, walk, { trim: isWhole ? null : trim })),
  );

  return (
    <Screen
      title="Trim walk"
      isScrollable={false}
      headerRight={
        suggestedTrim &&
        !isSuggested && (
          <Button
            label="Use suggestion"
            variant="ghost"
            size="small"
            onPress={() => setTrim(suggestedTrim)}
          />
        )
      }
      footer={
        <View style={styles.actions}>
          <Button
            label="Keep all"
            variant="secondary"
            disabled={isWhole}
            onPress={() => setTrim(range)}
          />
          <Button
            label="Save trim"
            disabled={!isScored}
            isLoading={isPending || isSuccess}
            onPress={() => saveTrim(undefined, { onSuccess: () => navigation.goBack() })}
            style={styles.save}
          />
        </View>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <TrimMap track={track} walk={walk} analysis={analysis} style={styles.map} />
        <ResultFigures
          metrics={analysis.metrics}
          isScored={isScored}
          lastFigure={{ label: "Held", value: formatNumber(analysis.metrics.heldPct), unit: "%" }}
        />
        <TrimSlider range={range} value={trim} onChange={setTrim} />
        <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
          {isWhole
            ? "Drag a handle to cut the way to the start, or back to the car."
            : `${isSuggested ? "Suggested" : "Cuts"}: ${describeTrim(trim, range)}.`}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  map: { minHeight: 200, marginBottom: SPACING.xs, borderRadius: RADIUS.card },
  // Two lines, so that a change of text does not move the handles under the finger.
  caption: { minHeight: SPACING.large },
  actions: { flexDirection: "row", gap: SPACING.sm },
  save: { flex: 1 },
});
