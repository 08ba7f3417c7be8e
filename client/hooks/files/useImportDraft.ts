import { useMemo } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useUnits } from "@/hooks/useUnits";
import { FileError } from "@/lib/files/errors";
import type { ImportContext } from "@/lib/files/import/trackImport";

type DraftResult<Draft> = { draft: Draft; error: null } | { draft: null; error: FileError };

/** Runs the memoised `createDraft`, and returns a `FileError` instead of throwing it. */
export function useImportDraft<Draft>(
  createDraft: (context: ImportContext) => Draft,
): DraftResult<Draft> {
  const { clock, createId } = useServices();
  const units = useUnits();
  return useMemo(() => {
    try {
      return { draft: createDraft({ now: clock.now(), units, createId }), error: null };
    } catch (error) {
      if (error instanceof FileError) return { draft: null, error };
      throw error;
    }
  }, [createDraft, clock, createId, units]);
}
