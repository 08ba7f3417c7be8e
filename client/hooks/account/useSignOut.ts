import { useAccount } from "@/contexts/AccountContext";
import { useDialog } from "@/contexts/DialogContext";
import { useSession } from "@/contexts/SessionContext";
import { getSignOutMessage } from "@/lib/account/signOutWarning";
import { hasActiveRecording } from "@/lib/storage/references";
import { listUnsentRecords } from "@/lib/storage/unsentRecords";

import { useEraseDeletedAccount } from "./useEraseDeletedAccount";

/** Returns an action that signs out after a confirmation, which names what is not backed up. */
export function useSignOut(): () => Promise<unknown> {
  const { database, syncStatus } = useSession();
  const { signOut } = useAccount();
  const { confirm } = useDialog();
  const eraseDeletedAccount = useEraseDeletedAccount();

  return async () => {
    // No later sign-in can open a deleted account's database, so it must not stay behind.
    if (syncStatus.getState().isAccountDeleted) return eraseDeletedAccount();
    const unsentRecordCount = listUnsentRecords(database).length;
    const isRecording = hasActiveRecording(database);
    const hasUnsavedWork = unsentRecordCount > 0 || isRecording;
    const isConfirmed = await confirm({
      title: hasUnsavedWork ? "Sign out before backup?" : "Sign out?",
      message: getSignOutMessage({ unsentRecordCount, isRecording }),
      confirmLabel: hasUnsavedWork ? "Sign out anyway" : "Sign out",
      isDestructive: hasUnsavedWork,
    });
    if (isConfirmed) await signOut();
  };
}
