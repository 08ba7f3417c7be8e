import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Touchable } from "@/components/Touchable";
import { SIZE } from "@/constants/theme";
import { useBackupState } from "@/hooks/data/useSyncStatus";

import { BACKUP_APPEARANCE } from "./backupAppearance";

interface SyncBadgeProps {
  recordId: string;
}

/** Where a record is stored. When its backup has failed, it leads to the reason and Retry. */
export function SyncBadge({ recordId }: SyncBadgeProps): ReactElement | null {
  const navigation = useNavigation();
  const state = useBackupState(recordId);
  if (!state) return null;
  const badge = <Badge {...BACKUP_APPEARANCE[state.kind]} />;
  if (state.kind !== "failed") return badge;
  return (
    <Touchable onPress={() => navigation.navigate("SyncStatus")} style={styles.target}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, justifyContent: "center", alignSelf: "flex-start" },
});
