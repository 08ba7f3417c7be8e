import { useNavigation } from "@react-navigation/native";

import { useAccount } from "@/contexts/AccountContext";
import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import type { SignInResult } from "@/lib/account/signIn";

import { useEraseDeletedAccount } from "./useEraseDeletedAccount";

/** Returns the action that replaces an expired token, and then closes the current screen. */
export function useSessionRenewal(): (result: SignInResult) => Promise<void> {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { signIn } = useAccount();
  const eraseDeletedAccount = useEraseDeletedAccount();
  const { showToast } = useToast();

  async function replaceDeletedAccount(result: SignInResult): Promise<void> {
    if (!(await eraseDeletedAccount())) return navigation.goBack();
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
