import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useIsOnline } from "@/hooks/data/useSyncStatus";
import type { Action } from "@/hooks/useGuardedAction";
import { isOfflineError } from "@/lib/api/errors";
import { getUserMessage } from "@/lib/errors";

interface StaleDataNoticeProps {
  /** The failure of the latest refetch, if any. */
  error: Error | null;
  onRetry: Action;
}

/** Says why the list beneath it may be out of date. Renders nothing while it is current. */
export function StaleDataNotice({ error, onRetry }: StaleDataNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline || isOfflineError(error)) {
    return (
      <Notice
        tone="neutral"
        icon="wifi-off"
        title="You're offline"
        message="Showing what was last loaded."
      />
    );
  }
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      title="This may be out of date"
      message={getUserMessage(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
