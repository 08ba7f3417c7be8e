import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useEraseDeletedAccount } from "@/hooks/account/useEraseDeletedAccount";
import { useSyncStatus } from "@/hooks/data/useSyncStatus";

export function ExpiredTokenNotice(): ReactElement {
  const navigation = useNavigation();
  const isAccountDeleted = useSyncStatus((status) => status.isAccountDeleted);
  const eraseDeletedAccount = useEraseDeletedAccount();
  if (isAccountDeleted) {
    return (
      <Notice
        tone="warning"
        icon="trash-2"
        title="Your account has been deleted"
        message="This phone still has its log, and nothing new is backed up."
        action={{ label: "Erase from this phone", onPress: eraseDeletedAccount }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="lock"
      title="Your sign-in has expired"
      message="You can still lay and walk trails. They stay on this phone until you sign in."
      action={{ label: "Sign in again", onPress: () => navigation.navigate("Reauthenticate") }}
    />
  );
}
