// The per-weight imports keep the family's other 15 font files out of the bundle.
import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { type ReactElement, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashScreen } from "@/components/CrashScreen";
import { AppStatusBar } from "@/components/AppStatusBar";
import { DialogProvider } from "@/contexts/DialogContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { ToastProvider } from "@/contexts/ToastContext";
import { createQueryClient } from "@/lib/queryClient";
import type { Services } from "@/lib/services";
import { AppNavigator } from "@/navigation/AppNavigator";
import { useLinkListener } from "@/navigation/incomingLinks";
import { AccountGate } from "@/screens/auth/AccountGate";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  useLinkListener(services.links);
  const [areFontsLoaded, fontError] = useFonts({
    Montserrat_400Regular,
    Montserrat_600SemiBold,
    Montserrat_700Bold,
    ...Feather.font,
  });
  // A font that fails to load falls back to the system's, which beats an app that never opens.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SafeAreaProvider>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <ToastProvider>
                  <DialogProvider>
                    <AppStatusBar />
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <AccountGate>
                        <AppNavigator />
                      </AccountGate>
                    </ErrorBoundary>
                  </DialogProvider>
                </ToastProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
