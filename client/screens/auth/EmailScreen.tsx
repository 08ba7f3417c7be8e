import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { AuthLayout } from "@/components/auth/AuthLayout";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { useServices } from "@/contexts/ServicesContext";
import { useGuardedAction } from "@/hooks/useGuardedAction";
import { emailFormSchema } from "@/lib/account/forms";
import { type CodeRequest, getSignInErrorMessage, requestCode } from "@/lib/account/signIn";

interface EmailScreenProps {
  initialEmail: string;
  onCodeSent: (request: CodeRequest) => void;
}

export function EmailScreen({ initialEmail, onCodeSent }: EmailScreenProps): ReactElement {
  const services = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { runAction: submitEmail, isPending } = useGuardedAction(
    handleSubmit(({ email }) =>
      requestCode(services, email).then(onCodeSent, (error: unknown) =>
        setError("email", { message: getSignInErrorMessage(error) }),
      ),
    ),
  );

  return (
    <AuthLayout
      title="Sign in or sign up"
      tagline="Lay a trail, let it age, and see how your dog worked it."
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        hint="We'll send you a code. There is no password."
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button label="Send code" isLoading={isPending} onPress={submitEmail} />
    </AuthLayout>
  );
}
