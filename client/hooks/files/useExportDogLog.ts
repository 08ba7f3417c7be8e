import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import type { Dog } from "@/lib/domain/records";
import { createDogLogFile } from "@/lib/files/export/textFiles";

import { useShareTextFile } from "./useShareTextFile";

export function useExportDogLog(): (dog: Dog) => Promise<void> {
  const { clock } = useServices();
  const { database } = useSession();
  const shareTextFile = useShareTextFile();
  return (dog) => shareTextFile("Export log", () => createDogLogFile(database, dog, clock.now()));
}
