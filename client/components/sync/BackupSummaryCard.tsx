import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { Icon } from "@/components/icons/Icon";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { TONE_COLORS } from "@/constants/tones";
import { useTheme } from "@/contexts/ThemeContext";
import { useRecordCounts } from "@/hooks/data/records";
import { formatNumber, NO_VALUE } from "@/lib/format/units";
import type { BackupState, SyncStatus } from "@/lib/sync/status";

import { BACKUP_APPEARANCE } from "./backupAppearance";

interface BackupSummaryCardProps {
  state: BackupState;
  status: SyncStatus;
  unsentCount: number;
}

function describeBackup(state: BackupState, status: SyncStatus): string {
  if (state.kind === "failed")
    return "The server turned something down. It is still on this phone.";
  if (status.isTokenExpired) return "Backup is paused until you sign in again.";
  if (status.isOffline)
    return "You're offline. Backup carries on by itself once you have a signal.";
  if (state.kind === "syncing") return "Sending your latest changes.";
  if (status.errorMessage) return status.errorMessage;
  if (state.kind === "savedOnPhone") return "Your latest changes will be sent in a moment.";
  return "Everything on this phone is also on Spoorline's server.";
}

export function BackupSummaryCard({
  state,
  status,
  unsentCount,
}: BackupSummaryCardProps): ReactElement {
  const { colors } = useTheme();
  const { data: counts } = useRecordCounts();
  const { label, tone, icon } = BACKUP_APPEARANCE[state.kind];
  const { content, fill } = TONE_COLORS[tone];
  return (
    <Card>
      <View style={styles.summary}>
        <View style={[styles.icon, { backgroundColor: colors[fill] }]}>
          <Icon name={icon} size={30} color={content} />
        </View>
        <AppText variant="figure" role="heading" align="center">
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {describeBackup(state, status)}
        </AppText>
      </View>
      <FigureRow
        figures={[
          { label: "Trails", value: counts ? formatNumber(counts.trackCount) : NO_VALUE },
          { label: "Walks", value: counts ? formatNumber(counts.walkCount) : NO_VALUE },
          { label: "Unsent", value: formatNumber(unsentCount) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.sm },
  icon: {
    width: SIZE.gloveTarget,
    height: SIZE.gloveTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
