import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider as GluestackProvider } from "@gluestack-ui/toast";
import { createContext, type PropsWithChildren, type ReactElement, useMemo } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Toast } from "@/components/Toast";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { getUserMessage } from "@/lib/errors";

const MESSAGE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

interface Toasts {
  showToast: (message: string) => void;
  /** Takes a message, or anything that was thrown. */
  showError: (error: unknown) => void;
}

function ToastPresence({ children }: PropsWithChildren): ReactElement {
  return <View style={{ pointerEvents: "none" }}>{children}</View>;
}

// Without a presence component, the library never removes a toast.
const useGluestackToast = createToastHook(ToastPresence, ToastPresence);

const ToastContext = createContext<Toasts | null>(null);

/** The library's hook changes with every toast; this gives callers stable functions instead. */
function ToastActionsProvider({ children }: PropsWithChildren): ReactElement {
  const { show, closeAll } = useGluestackToast();
  const toasts = useMemo<Toasts>(() => {
    function showMessage(message: string, isError: boolean): void {
      closeAll();
      AccessibilityInfo.announceForAccessibility(message);
      show({
        placement: "top",
        duration: isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS,
        render: () => <Toast message={message} isError={isError} />,
      });
    }
    return {
      showToast: (message) => showMessage(message, false),
      showError: (error) =>
        showMessage(typeof error === "string" ? error : getUserMessage(error), true),
    };
  }, [show, closeAll]);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <OverlayProvider>
      <GluestackProvider>
        <ToastActionsProvider>{children}</ToastActionsProvider>
      </GluestackProvider>
    </OverlayProvider>
  );
}

export function useToast(): Toasts {
  return useRequiredContext(ToastContext, "ToastContext");
}
