import { useAccount } from "@/contexts/AccountContext";
import { useDialog } from "@/contexts/DialogContext";
import { useSession } from "@/contexts/SessionContext";
import { getSignOutMessage } from "@/lib/account/signOutWarning";
import { hasActiveRecording } from "@/lib/storage/references";
import { listUnsentRecords } from "@/lib/storage/unsentRecords";

/** Returns an action that signs out after a confirmation, which names what is not backed up. */
export function useSignOut(): () => Promise<void> {
  const { database } = useSession();
  const { signOut } = useAccount();
  const { confirm } = useDialog();

  return async () => {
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
