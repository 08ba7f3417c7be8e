import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useImportFile } from "@/hooks/files/useImportFile";

interface ImportRefusalProps {
  title: string;
  message: string;
  /** The track that another file would be imported as a walk of. */
  trackId?: string;
}

export function ImportRefusal({ title, message, trackId }: ImportRefusalProps): ReactElement {
  const importFile = useImportFile();
  return (
    <EmptyState
      icon="alert-triangle"
      title={title}
      message={message}
      action={{ label: "Choose another file", onPress: () => importFile(trackId) }}
    />
  );
}
