import { useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { ApiError } from "@/lib/api/errors";
import type { Dog } from "@/lib/domain/records";
import { CancelledError } from "@/lib/files/errors";
import { type Archive, writeArchive } from "@/lib/files/export/archive";
import { loadDogPhoto } from "@/lib/sync/photos";

type ArchiveState =
  | { status: "idle" }
  | { status: "writing"; fraction: number }
  | { status: "ready"; archive: Archive }
  | { status: "failed"; error: unknown };

interface ArchiveExport {
  state: ArchiveState;
  startExport: () => Promise<void>;
  cancelExport: () => void;
}

/** Writes the archive of all the user's data. Unmounting cancels it. */
export function useArchiveExport(): ArchiveExport {
  const { files, clock } = useServices();
  const { database, api } = useSession();
  const [state, setState] = useState<ArchiveState>({ status: "idle" });
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function loadPhoto({ id, photoUrl }: Dog): Promise<string | null> {
    try {
      return await loadDogPhoto({ database, api }, { dogId: id, photoUrl }, clock.now());
    } catch (error) {
      // The archive counts the photo as missing, and the screen says so.
      if (error instanceof ApiError) return null;
      throw error;
    }
  }

  async function startExport(): Promise<void> {
    controller.current = new AbortController();
    const onProgress = (fraction: number): void => setState({ status: "writing", fraction });
    onProgress(0);
    try {
      files.clearCreatedFiles();
      const source = { database, files, now: clock.now(), loadPhoto };
      const archive = await writeArchive(source, { signal: controller.current.signal, onProgress });
      setState({ status: "ready", archive });
    } catch (error) {
      setState(error instanceof CancelledError ? { status: "idle" } : { status: "failed", error });
      files.clearCreatedFiles();
    }
  }

  return { state, startExport, cancelExport: () => controller.current?.abort() };
}
