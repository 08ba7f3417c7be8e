import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ErrorState } from "@/components/ErrorState";
import { AccountContext } from "@/contexts/AccountContext";
import { useServices } from "@/contexts/ServicesContext";
import { SessionProvider, useUser } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { createAccountStore } from "@/stores/account";

import { ProfileSetupScreen } from "./ProfileSetupScreen";
import { SignInFlow } from "./SignInFlow";

function ProfileGate({ children }: PropsWithChildren): ReactNode {
  return useUser().displayName === null ? <ProfileSetupScreen /> : children;
}

/** Renders `children` inside the signed-in session, and until then the steps that lead to it. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { colors } = useTheme();
  const [store] = useState(() => createAccountStore(services));
  const { phase, restore, dispose } = useStore(store);

  useEffect(() => {
    void restore();
    return () => void dispose();
  }, [restore, dispose]);

  return (
    <AccountContext value={store}>
      <View style={[styles.screen, { backgroundColor: colors.page }]}>
        {phase.name === "restoreFailed" && (
          <ErrorState title="Your log didn't open" error={phase.error} onRetry={restore} />
        )}
        {phase.name === "signedOut" && <SignInFlow storedRequest={phase.codeRequest} />}
        {phase.name === "signedIn" && (
          <SessionProvider key={phase.session.userId} session={phase.session}>
            <ProfileGate>{children}</ProfileGate>
          </SessionProvider>
        )}
      </View>
    </AccountContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
