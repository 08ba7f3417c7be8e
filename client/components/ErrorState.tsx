import type { ReactElement } from "react";

import type { Action } from "@/hooks/useGuardedAction";
import { getUserMessage } from "@/lib/errors";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: Action;
}

export function ErrorState({
  title = "This didn't load",
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-triangle"
      title={title}
      message={getUserMessage(error)}
      action={{ label: "Try again", icon: "refresh-cw", onPress: onRetry }}
    />
  );
}
