import { useAccount } from "@/contexts/AccountContext";
import { useDialog } from "@/contexts/DialogContext";

/**
 * Returns an action that erases the phone's copy of an account that the server has deleted, after
 * a confirmation. It resolves with whether the user confirmed.
 */
export function useEraseDeletedAccount(): () => Promise<boolean> {
  const { eraseLocalCopy } = useAccount();
  const { confirm } = useDialog();

  return async () => {
    const isConfirmed = await confirm({
      title: "This account was deleted",
      message: "Its log is only on this phone now. To keep it, export it from Settings first.",
      confirmLabel: "Erase it and start again",
      cancelLabel: "Not now",
      isDestructive: true,
    });
    if (isConfirmed) await eraseLocalCopy();
    return isConfirmed;
  };
}
