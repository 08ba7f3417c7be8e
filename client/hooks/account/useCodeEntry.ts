import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useNow } from "@/hooks/useNow";
import { cleanCode, CODE_LENGTH } from "@/lib/account/forms";
import {
  type CodeRequest,
  getResendDelayS,
  getSignInErrorMessage,
  isWrongCodeError,
  requestCode,
  type SignInResult,
  verifyCode,
} from "@/lib/account/signIn";
import { MS_PER_SECOND } from "@/lib/domain/time";

interface CodeEntry {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResent: boolean;
  resendDelayS: number;
  /** Submits the code as soon as it is complete. */
  changeCode(text: string): void;
  submitCode(): void;
  resendCode(): Promise<void>;
}

export function useCodeEntry(
  firstRequest: CodeRequest,
  onVerified: (result: SignInResult) => Promise<void>,
): CodeEntry {
  const services = useServices();
  const now = useNow(MS_PER_SECOND);
  const [request, setRequest] = useState(firstRequest);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown): void => setErrorMessage(getSignInErrorMessage(error));
  const verification = useMutation({
    mutationFn: async (digits: string) =>
      onVerified(await verifyCode(services, request.email, digits)),
    onError(error) {
      showError(error);
      // A full field would swallow the next code that is typed or pasted.
      if (isWrongCodeError(error)) setCode("");
    },
  });

  function submitDigits(digits: string): void {
    if (verification.isPending) return;
    if (digits.length < CODE_LENGTH) return setErrorMessage("Enter all six digits.");
    setErrorMessage(undefined);
    verification.mutate(digits);
  }

  return {
    code,
    errorMessage,
    isVerifying: verification.isPending,
    isResent: request !== firstRequest,
    resendDelayS: getResendDelayS(request, now),
    changeCode(text) {
      const digits = cleanCode(text);
      // A seventh digit changes nothing, and must not spend another of the five tries.
      if (digits === code) return;
      setCode(digits);
      setErrorMessage(undefined);
      if (digits.length === CODE_LENGTH) submitDigits(digits);
    },
    submitCode: () => submitDigits(code),
    async resendCode() {
      setErrorMessage(undefined);
      await requestCode(services, request.email).then(setRequest, showError);
    },
  };
}
