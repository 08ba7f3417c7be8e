import type { ReactElement } from "react";
import { View } from "react-native";

import { AuthLayout } from "@/components/auth/AuthLayout";
import { CodeForm } from "@/components/auth/CodeForm";
import { Button } from "@/components/Button";
import { useAccount } from "@/contexts/AccountContext";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { CodeRequest } from "@/lib/account/signIn";

interface CodeScreenProps {
  request: CodeRequest;
  onBack: () => unknown;
}

export function CodeScreen({ request, onBack }: CodeScreenProps): ReactElement {
  const { signIn } = useAccount();
  useHardwareBack(onBack);
  return (
    <AuthLayout title="Check your mail">
      <View>
        <CodeForm request={request} onVerified={signIn} />
        <Button label="Use another email" variant="ghost" size="small" onPress={onBack} />
      </View>
    </AuthLayout>
  );
}
