import type { User } from "@/lib/domain/records";
import { type AccountDatabase, openDatabase } from "@/lib/storage/database";

import { createSimulatedDevice } from "../device/simulatedDevice";

export const TEST_USER: User = {
  id: "00000000-0000-4000-8000-000000000001",
  email: "kari@example.com",
  displayName: "Kari",
  friendCode: "ABCD2345",
  units: "km",
  defaultCorridorM: 15,
  createdAt: 0,
};

/** An empty, migrated database on a phone of its own. */
export async function openTestDatabase(): Promise<AccountDatabase> {
  const device = await createSimulatedDevice();
  return openDatabase(device.services, TEST_USER.id);
}
