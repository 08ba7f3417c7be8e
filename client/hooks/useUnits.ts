import { useUser } from "@/contexts/SessionContext";
import type { Units } from "@/lib/domain/records";

export function useUnits(): Units {
  return useUser().units;
}
