import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { PreferenceGroup } from "@/components/settings/PreferenceGroup";
import { ProfileCard } from "@/components/settings/ProfileCard";
import { BACKUP_APPEARANCE } from "@/components/sync/backupAppearance";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useBackupState } from "@/hooks/data/useSyncStatus";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const backupState = useBackupState();
  const signOut = useSignOut();
  return (
    <Screen title="Settings" isTab>
      <SyncBanner />
      <ProfileCard />
      <PreferenceGroup />
      <ListGroup
        title="Your data"
        footnote="Spoorline records your location only while you lay or walk a trail."
      >
        <ListRow
          icon="upload-cloud"
          title="Backup"
          subtitle={backupState ? BACKUP_APPEARANCE[backupState.kind].label : "Checking"}
          onPress={() => navigation.navigate("SyncStatus")}
        />
        <ListRow
          icon="download"
          title="Export my data"
          subtitle="Your whole log in one file"
          onPress={() => navigation.navigate("ExportData")}
        />
      </ListGroup>
      <ListGroup title="Account">
        <ListRow icon="log-out" title="Sign out" trailing={null} onPress={signOut} />
        <ListRow
          icon="trash-2"
          title="Delete account and data"
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </Screen>
  );
}
