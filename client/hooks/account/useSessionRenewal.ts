import { useNavigation } from "@react-navigation/native";

import { useAccount } from "@/contexts/AccountContext";
import { useDialog } from "@/contexts/DialogContext";
import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import type { SignInResult } from "@/lib/account/signIn";

/** Returns the action that replaces an expired token, and then closes the current screen. */
export function useSessionRenewal(): (result: SignInResult) => Promise<void> {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { signIn, eraseLocalCopy } = useAccount();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function replaceDeletedAccount(result: SignInResult): Promise<void> {
    const isConfirmed = await confirm({
      title: "This account was deleted",
      message: "Its log is only on this phone now. To keep it, export it from Settings first.",
      confirmLabel: "Erase it and start again",
      cancelLabel: "Not now",
      isDestructive: true,
    });
    if (!isConfirmed) return navigation.goBack();
    await eraseLocalCopy();
    await signIn(result);
  }

  return async (result) => {
    // The same address gets another id only after its account has been deleted.
    if (result.user.id !== userId) return replaceDeletedAccount(result);
    await signIn(result);
    showToast("You're signed in again.");
    navigation.goBack();
  };
}
