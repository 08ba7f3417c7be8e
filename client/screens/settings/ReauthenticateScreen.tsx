import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { CodeForm } from "@/components/auth/CodeForm";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useAccount } from "@/contexts/AccountContext";
import { useServices } from "@/contexts/ServicesContext";
import { useUser } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import { getSignInErrorMessage, requestCode, type SignInResult } from "@/lib/account/signIn";
import type { ScreenProps } from "@/navigation/types";

export function ReauthenticateScreen({ navigation }: ScreenProps<"Reauthenticate">): ReactElement {
  const services = useServices();
  const { email } = useUser();
  const { signIn } = useAccount();
  const { showToast } = useToast();
  const codeRequest = useMutation({
    networkMode: "always",
    mutationFn: () => requestCode(services, email),
  });

  async function renewSession(result: SignInResult): Promise<void> {
    await signIn(result);
    showToast("You're signed in again.");
    navigation.goBack();
  }

  return (
    <Screen title="Sign in again">
      {codeRequest.error && (
        <Notice tone="danger" message={getSignInErrorMessage(codeRequest.error)} />
      )}
      {codeRequest.data ? (
        <CodeForm request={codeRequest.data} onVerified={renewSession} />
      ) : (
        <EmptyState
          icon="lock"
          title="Nothing is lost"
          message={`Your log is still on this phone. We'll send a code to ${email}, and backup carries on once you enter it.`}
        >
          <Button
            label="Send code"
            icon="mail"
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
