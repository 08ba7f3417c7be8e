import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { CodeForm } from "@/components/auth/CodeForm";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useServices } from "@/contexts/ServicesContext";
import { useUser } from "@/contexts/SessionContext";
import { useSessionRenewal } from "@/hooks/account/useSessionRenewal";
import { getSignInErrorMessage, requestCode } from "@/lib/account/signIn";

export function ReauthenticateScreen(): ReactElement {
  const services = useServices();
  const { email } = useUser();
  const renewSession = useSessionRenewal();
  const codeRequest = useMutation({
    mutationFn: () => requestCode(services, email),
  });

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
