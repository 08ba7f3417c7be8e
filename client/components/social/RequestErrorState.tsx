import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import type { Action } from "@/hooks/useGuardedAction";
import { isOfflineError } from "@/lib/api/errors";

interface RequestErrorStateProps {
  error: unknown;
  onRetry: Action;
}

export function RequestErrorState({ error, onRetry }: RequestErrorStateProps): ReactElement {
  if (!isOfflineError(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="wifi-off"
      title="No connection"
      message="This needs a signal. It loads by itself when you are back online."
      action={{ label: "Try again", icon: "refresh-cw", variant: "outline", onPress: onRetry }}
    />
  );
}
