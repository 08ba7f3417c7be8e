import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useBackupState, useIsFirstSyncPending, useSyncStatus } from "@/hooks/data/useSyncStatus";

import { ExpiredTokenNotice } from "./ExpiredTokenNotice";
import { PullProgressCard } from "./PullProgressCard";

/** Shows the one thing about sync that the user should know now, and usually nothing. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isTokenExpired = useSyncStatus((status) => status.isTokenExpired);
  const pullProgress = useSyncStatus((status) => status.pullProgress);
  const isInterrupted = useSyncStatus((status) => status.errorMessage !== null);
  const isFirstSyncPending = useIsFirstSyncPending();
  const backupState = useBackupState();

  if (isTokenExpired) return <ExpiredTokenNotice />;
  if (pullProgress) return <PullProgressCard progress={pullProgress} isPaused={isInterrupted} />;
  if (backupState?.kind === "failed") {
    return (
      <Notice
        tone="danger"
        title="Something wasn't backed up"
        message="It is still on this phone."
        action={{ label: "See why", onPress: () => navigation.navigate("SyncStatus") }}
      />
    );
  }
  if (isFirstSyncPending && isInterrupted) {
    return (
      <Notice
        icon="cloud-off"
        message="Trails from your other phones will appear when you're back online."
      />
    );
  }
  return null;
}
