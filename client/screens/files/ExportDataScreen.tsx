import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { ArchiveContents } from "@/components/files/ArchiveContents";
import { TaskProgress } from "@/components/files/TaskProgress";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useDialog } from "@/contexts/DialogContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useIsFirstSyncPending } from "@/hooks/data/useSyncStatus";
import { useArchiveExport } from "@/hooks/files/useArchiveExport";
import type { Archive } from "@/lib/files/export/archive";
import { formatCount } from "@/lib/format/labels";
import { countHiddenTracks } from "@/lib/storage/recordCounts";

const TITLE = "Export my data";

function ReadyArchive({ archive }: { archive: Archive }): ReactElement {
  const { sharing } = useServices();
  const shareArchive = (): Promise<void> =>
    sharing.shareFile(archive.uri, { mimeType: "application/zip", title: TITLE });
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save or send" icon="share" onPress={shareArchive} />}
    >
      <EmptyState
        icon="check"
        title="Your archive is ready"
        message="It shows where you have walked, so keep it somewhere private."
      />
      {archive.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(archive.missingPhotoCount, "photo")} couldn't be fetched. Export again when you have a signal.`}
        />
      )}
    </Screen>
  );
}

export function ExportDataScreen(): ReactElement {
  const { database } = useSession();
  const { confirm } = useDialog();
  const isFirstSyncPending = useIsFirstSyncPending();
  const { state, startExport, cancelExport } = useArchiveExport();

  async function confirmExport(): Promise<void> {
    const hiddenCount = countHiddenTracks(database);
    const isConfirmed =
      hiddenCount === 0 ||
      (await confirm({
        title: `Export ${formatCount(hiddenCount, "hidden trail")} too?`,
        message: "Other apps that open the files show the whole route of a hidden trail.",
        confirmLabel: "Export everything",
      }));
    if (isConfirmed) await startExport();
  }

  switch (state.status) {
    case "ready":
      return <ReadyArchive archive={state.archive} />;
    case "writing":
      return (
        <Screen title={TITLE}>
          <TaskProgress
            icon="archive"
            title="Packing your log"
            message="Stay on this screen until it is done."
            fraction={state.fraction}
            onCancel={cancelExport}
          />
        </Screen>
      );
    case "failed":
      return (
        <Screen title={TITLE}>
          <ErrorState title="The archive wasn't made" error={state.error} onRetry={startExport} />
        </Screen>
      );
    case "idle":
      return (
        <Screen
          title={TITLE}
          footer={<Button label="Create archive" icon="archive" onPress={confirmExport} />}
        >
          <AppText color="textSecondary">
            Your whole log in one zip file, to keep or to take to another app.
          </AppText>
          {isFirstSyncPending && (
            <Notice
              tone="warning"
              title="Your log is still arriving"
              message="An archive made now holds only what has reached this phone."
            />
          )}
          <ArchiveContents />
        </Screen>
      );
  }
}
