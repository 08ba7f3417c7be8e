import { loadCredentials } from "@/lib/account/credentials";
import { activateAccount } from "@/lib/account/localAccount";
import { createApiClient } from "@/lib/api/client";
import type { Services } from "@/lib/services";
import { openDatabase } from "@/lib/storage/database";
import { getUser } from "@/lib/storage/user";
import { createSyncEngine } from "@/lib/sync/engine";

import { createSimulatedDevice } from "../device/simulatedDevice";
import { DevServerClient, type Account } from "../fixtures/accounts";
import { storeRecords } from "../fixtures/storeRecords";
import { createDemoSeason, createFriendSeason } from "./demoSeason";

/** Uploads the friend's season from a phone of the friend's own. */
async function uploadFriendSeason({ clock, network }: Services, friend: Account): Promise<void> {
  const { services } = await createSimulatedDevice({
    now: clock.now(),
    apiUrl: network.apiUrl,
    fetch: network.fetch,
  });
  const { userId, token } = await activateAccount(services, friend);
  await storeRecords(services, createFriendSeason(clock.now()));
  const engine = createSyncEngine({
    services,
    userId,
    token,
    api: createApiClient(services.network, token),
    database: await openDatabase(services, userId),
    onStatusChange: () => {},
  });
  await engine.syncNow();
  await engine.stop();
}

/** Adds the demo season to the signed-in account. With `hasFriend`, it needs the server. */
export async function loadDemoSeason(
  services: Services,
  { hasFriend }: { hasFriend: boolean },
): Promise<void> {
  const credentials = await loadCredentials(services.keyValue);
  if (!credentials) throw new Error("Sign in first: the demo season belongs to an account");

  if (hasFriend) {
    const server = new DevServerClient(services.network.apiUrl);
    const friend = await server.createAccount("Ingrid Solberg");
    const user = getUser(await openDatabase(services, credentials.userId));
    await uploadFriendSeason(services, friend);
    await server.makeFriends(friend, { token: credentials.token, user });
  }
  await storeRecords(services, createDemoSeason(services.clock.now()));
}
