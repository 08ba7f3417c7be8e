import { type ReactElement, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { clearCodeRequest, type CodeRequest } from "@/lib/account/signIn";

import { CodeScreen } from "./CodeScreen";
import { EmailScreen } from "./EmailScreen";

interface SignInFlowProps {
  /** A request from before the app restarted. */
  storedRequest: CodeRequest | null;
}

export function SignInFlow({ storedRequest }: SignInFlowProps): ReactElement {
  const { keyValue } = useServices();
  const [request, setRequest] = useState(storedRequest);
  const [previousEmail, setPreviousEmail] = useState("");
  if (!request) return <EmailScreen initialEmail={previousEmail} onCodeSent={setRequest} />;

  const editEmail = (): Promise<void> => {
    setPreviousEmail(request.email);
    setRequest(null);
    return clearCodeRequest(keyValue);
  };
  return <CodeScreen request={request} onBack={editEmail} />;
}
