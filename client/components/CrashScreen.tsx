import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** The recorder runs outside React, so a recording continues while this is shown. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Spoorline" isTab>
      <EmptyState
        icon="alert-triangle"
        title="This screen stopped working"
        message="Your trails and walks are safe, and a recording that was running is still running."
        action={{ label: "Back to the app", onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
