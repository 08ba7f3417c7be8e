import { useSession } from "@/contexts/SessionContext";
import { createWalkFile } from "@/lib/files/export/textFiles";

import { useShareTextFile } from "./useShareTextFile";

export function useExportWalk(): (walkId: string) => Promise<void> {
  const { database } = useSession();
  const shareTextFile = useShareTextFile();
  return (walkId) => shareTextFile("Export walk", () => createWalkFile(database, walkId));
}
