import type { KeyValueStorage } from "@/lib/services";

const ACTIVE_USER_KEY = "account.userId";

/** The signed-in account's id. It is kept when the token expires, so that recording goes on. */
export function getActiveUserId(keyValue: KeyValueStorage): Promise<string | null> {
  return keyValue.getItem(ACTIVE_USER_KEY);
}

export function setActiveUserId(keyValue: KeyValueStorage, userId: string): Promise<void> {
  return keyValue.setItem(ACTIVE_USER_KEY, userId);
}

export function clearActiveUserId(keyValue: KeyValueStorage): Promise<void> {
  return keyValue.removeItem(ACTIVE_USER_KEY);
}
