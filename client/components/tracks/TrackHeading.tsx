import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SPACING } from "@/constants/theme";
import { useDogs } from "@/hooks/data/records";
import { useUnits } from "@/hooks/useUnits";
import type { TrackSummary } from "@/lib/domain/records";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import { formatDateTime } from "@/lib/format/time";
import { formatVolume } from "@/lib/format/units";
import { findTemplate } from "@/lib/templates/templates";

interface TrackHeadingProps {
  track: TrackSummary;
}

export function TrackHeading({ track }: TrackHeadingProps): ReactElement {
  const units = useUnits();
  const dog = useDogs().data?.find(({ id }) => id === track.dogId);
  const template = findTemplate(track.templateId);
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {track.name}
      </AppText>
      <AppText variant="small" color="textSecondary">
        Laid {formatDateTime(track.laidStart)}
      </AppText>
      <View style={styles.badges}>
        <Badge label={TRACK_TYPE_LABELS[track.type]} icon={track.type} tone="accent" />
        {track.bloodMl !== null && (
          <Badge label={`${formatVolume(track.bloodMl, units)} of blood`} />
        )}
        {dog && <Badge label={`For ${dog.name}`} icon="dog" />}
        {template && <Badge label={template.name} icon="clipboard" />}
        {track.copiedFromId && <Badge label="Copy" icon="copy" />}
        <SyncBadge recordId={track.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
