import { createApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { KeyValueStorage, Services } from "@/lib/services";
import { clearActiveUserId, getActiveUserId, setActiveUserId } from "@/lib/storage/activeUser";

export interface Credentials {
  userId: string;
  token: string;
}

const TOKEN_KEY = "account.token";
const UNREVOKED_TOKENS_KEY = "account.unrevokedTokens";

export async function loadCredentials(keyValue: KeyValueStorage): Promise<Credentials | null> {
  const userId = await getActiveUserId(keyValue);
  const token = await keyValue.getItem(TOKEN_KEY);
  return userId && token ? { userId, token } : null;
}

// The user id is written last and removed first, so that a crash between the two writes never
// pairs one account's token with another account's database.

export async function saveCredentials(
  keyValue: KeyValueStorage,
  credentials: Credentials,
): Promise<void> {
  await keyValue.setItem(TOKEN_KEY, credentials.token);
  await setActiveUserId(keyValue, credentials.userId);
}

export async function clearCredentials(keyValue: KeyValueStorage): Promise<void> {
  await clearActiveUserId(keyValue);
  await keyValue.removeItem(TOKEN_KEY);
}

async function loadUnrevokedTokens(keyValue: KeyValueStorage): Promise<string[]> {
  return JSON.parse((await keyValue.getItem(UNREVOKED_TOKENS_KEY)) ?? "[]");
}

/** Notes `token` for `revokeQueuedTokens`, so that signing out also works offline. */
export async function queueTokenRevocation(
  keyValue: KeyValueStorage,
  token: string,
): Promise<void> {
  const tokens = [...(await loadUnrevokedTokens(keyValue)), token];
  await keyValue.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}

/** Revokes the tokens of past sign-outs. Those that the server can't be told about stay queued. */
export async function revokeQueuedTokens({
  keyValue,
  network,
}: Pick<Services, "keyValue" | "network">): Promise<void> {
  for (const token of await loadUnrevokedTokens(keyValue)) {
    try {
      await createApiClient(network, token).POST("/auth/sign-out");
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRetryable) return;
    }
    const tokens = (await loadUnrevokedTokens(keyValue)).filter((other) => other !== token);
    await keyValue.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
  }
}
