import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";

import { AppStatusBar } from "@/components/AppStatusBar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScanOverlay } from "@/components/social/ScanOverlay";
import { useServices } from "@/contexts/ServicesContext";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useCameraAccess } from "@/hooks/social/useCameraAccess";
import { parseCodeLink } from "@/lib/social/codes";
import type { ScreenProps } from "@/navigation/types";

const TITLE = "Scan a code";

export function ScanCodeScreen({ navigation }: ScreenProps<"ScanCode">): ReactElement {
  const { camera, feedback } = useServices();
  const { query: access, openSettings } = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasForeignCode, setHasForeignCode] = useState(false);
  // The camera reports the same code for many frames before the screen has closed.
  const hasScanned = useRef(false);

  function handleScan(payload: string): void {
    if (hasScanned.current) return;
    const link = parseCodeLink(payload);
    setHasForeignCode(link === null);
    if (link === null) return;
    hasScanned.current = true;
    feedback.playHaptic("success");
    navigation.popTo(link.kind === "friend" ? "AddFriend" : "ImportCode", { code: link.code });
  }

  function openCodeForm(): void {
    const isImporting = navigation.getState().routes.at(-2)?.name === "ImportCode";
    navigation.popTo(isImporting ? "ImportCode" : "AddFriend", {});
  }

  if (access.isError) {
    return (
      <Screen title={TITLE}>
        <ErrorState title="The camera didn't start" error={access.error} onRetry={access.refetch} />
      </Screen>
    );
  }
  if (access.isSuccess && access.data !== "granted") {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="camera-off"
          title="Camera access is off"
          message="Spoorline uses the camera only to read QR codes. Allow it in your phone's settings, or type the code."
          action={{ label: "Open settings", icon: "settings", onPress: openSettings }}
        >
          <Button label="Type the code" variant="ghost" onPress={openCodeForm} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FixedTheme scheme="dark">
      <Screen title={TITLE} isScrollable={false}>
        {isFocused && <AppStatusBar />}
        {isFocused && access.isSuccess && <camera.QrScanner onScan={handleScan} />}
        <ScanOverlay hasForeignCode={hasForeignCode} />
      </Screen>
    </FixedTheme>
  );
}
