import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { BackupSummaryCard } from "@/components/sync/BackupSummaryCard";
import { ExpiredTokenNotice } from "@/components/sync/ExpiredTokenNotice";
import { PullProgressCard } from "@/components/sync/PullProgressCard";
import { UnsentRecordRow } from "@/components/sync/UnsentRecordRow";
import { useSession } from "@/contexts/SessionContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useSyncStatus } from "@/hooks/data/useSyncStatus";
import { formatDateTime } from "@/lib/format/time";
import { formatNumber } from "@/lib/format/units";
import { listUnsentRecords, type UnsentRecord } from "@/lib/storage/unsentRecords";
import { getBackupState, type SyncStatus } from "@/lib/sync/status";

interface RecordGroupProps {
  title: string;
  records: UnsentRecord[];
  status: SyncStatus;
}

const MAX_LISTED_RECORDS = 20;

function RecordGroup({ title, records, status }: RecordGroupProps): ReactElement | null {
  if (records.length === 0) return null;
  const unlistedCount = records.length - MAX_LISTED_RECORDS;
  return (
    <ListGroup
      title={title}
      footnote={unlistedCount > 0 ? `And ${formatNumber(unlistedCount)} more` : undefined}
    >
      {records.slice(0, MAX_LISTED_RECORDS).map((record) => (
        <UnsentRecordRow
          key={record.id}
          record={record}
          state={getBackupState(record.changeIds, status)}
        />
      ))}
    </ListGroup>
  );
}

export function SyncStatusScreen(): ReactElement {
  const { sync } = useSession();
  const status = useSyncStatus((current) => current);
  const { data: records, error, refetch } = useLocalQuery(["unsentRecords"], listUnsentRecords);
  if (!records) {
    return (
      <Screen title="Backup">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
      </Screen>
    );
  }

  const changeIds = records.flatMap((record) => record.changeIds);
  const state = getBackupState(changeIds, status);
  const isFailed = (record: UnsentRecord): boolean =>
    getBackupState(record.changeIds, status).kind === "failed";
  const waitingRecords = records.filter((record) => !isFailed(record));
  const footer = status.isTokenExpired ? (
    <ExpiredTokenNotice />
  ) : (
    <Button
      label={state.kind === "failed" ? "Retry" : "Sync now"}
      icon="refresh-cw"
      onPress={sync.retryFailed}
    />
  );

  return (
    <Screen title="Backup" footer={footer}>
      <BackupSummaryCard state={state} status={status} unsentCount={records.length} />
      {status.pullProgress && (
        <PullProgressCard progress={status.pullProgress} isPaused={status.errorMessage !== null} />
      )}
      <RecordGroup title="Not accepted" records={records.filter(isFailed)} status={status} />
      <RecordGroup title="Waiting to be sent" records={waitingRecords} status={status} />
      <ListGroup title="Good to know">
        {status.lastSyncedAt !== null && (
          <ListRow
            icon="clock"
            title="Last synced"
            subtitle={formatDateTime(status.lastSyncedAt)}
          />
        )}
        <ListRow
          icon="wifi-off"
          title="No signal needed"
          subtitle="Trails and walks are saved on this phone first, and sent later."
        />
        <ListRow
          icon="smartphone"
          title="On any phone"
          subtitle="Sign in with the same email, and your log follows."
        />
      </ListGroup>
    </Screen>
  );
}
