import type { ReactNode } from "react";

/** What the import screen gives the form for a trail and the form for a walk. */
export interface ImportFrame {
  /** The choices that led to this form, such as trail or walk, shown above it. */
  leadingFields: ReactNode;
  onImported: (record: { trackId: string } | { walkId: string }) => void;
}
