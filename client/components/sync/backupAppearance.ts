import type { IconName } from "@/components/icons/Icon";
import type { Tone } from "@/constants/tones";
import type { BackupState } from "@/lib/sync/status";

export const BACKUP_APPEARANCE: Record<
  BackupState["kind"],
  { label: string; tone: Tone; icon: IconName }
> = {
  backedUp: { label: "Backed up", tone: "success", icon: "check-circle" },
  syncing: { label: "Syncing", tone: "accent", icon: "refresh-cw" },
  savedOnPhone: { label: "Saved on this phone", tone: "neutral", icon: "smartphone" },
  failed: { label: "Backup failed", tone: "danger", icon: "alert-circle" },
};
