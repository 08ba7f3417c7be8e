import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/icons/Icon";
import { ListRow } from "@/components/ListRow";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { getRecordName, type RecordEntity, type UnsentRecord } from "@/lib/storage/unsentRecords";
import type { BackupState } from "@/lib/sync/status";

import { BACKUP_APPEARANCE } from "./backupAppearance";

interface UnsentRecordRowProps {
  record: UnsentRecord;
  state: BackupState;
}

const ENTITY_ICONS: Record<RecordEntity, IconName> = {
  user: "user",
  dog: "dog",
  track: "trail",
  walk: "paw",
};

const UNNAMED_TITLES: Record<RecordEntity, string> = {
  user: "Your profile",
  dog: "A deleted dog",
  track: "A deleted trail",
  walk: "A discarded walk",
};

function getTitle(entity: RecordEntity, name: string | null): string {
  if (name === null) return UNNAMED_TITLES[entity];
  return entity === "walk" ? `Walk on ${name}` : name;
}

export function UnsentRecordRow({ record, state }: UnsentRecordRowProps): ReactElement | null {
  const { id, entity } = record;
  const { data: name } = useLocalQuery(["recordName", id], (database) =>
    getRecordName(database, id),
  );
  if (name === undefined) return null;
  return (
    <ListRow
      icon={ENTITY_ICONS[entity]}
      title={getTitle(entity, name)}
      subtitle={state.kind === "failed" ? state.reason : BACKUP_APPEARANCE[state.kind].label}
      trailing={state.kind === "failed" && <Icon name="alert-circle" color="danger" />}
    />
  );
}
