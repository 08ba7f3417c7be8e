import { createApiClient, readData } from "@/lib/api/client";
import { ApiError, isOfflineError } from "@/lib/api/errors";
import type { EpochMs } from "@/lib/domain/geometry";
import type { User } from "@/lib/domain/records";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/lib/domain/time";
import { getUserMessage } from "@/lib/errors";
import { clamp } from "@/lib/numbers";
import type { KeyValueStorage, Services } from "@/lib/services";

/** A code that has been mailed. It is stored, because users leave the app to read their mail. */
export interface CodeRequest {
  email: string;
  requestedAt: EpochMs;
}

export interface SignInResult {
  token: string;
  user: User;
}

type SignInServices = Pick<Services, "clock" | "keyValue" | "network">;

const CODE_REQUEST_KEY = "account.codeRequest";
const CODE_LIFETIME_MS = 10 * MS_PER_MINUTE;
const RESEND_DELAY_MS = 30 * MS_PER_SECOND;

export async function requestCode(services: SignInServices, email: string): Promise<CodeRequest> {
  try {
    await createApiClient(services.network).POST("/auth/request", { body: { email } });
  } catch (error) {
    // A code went to this address moments ago, and the user needs the screen to enter it.
    const isAlreadySent = error instanceof ApiError && error.code === "resend_too_soon";
    if (!isAlreadySent) throw error;
  }
  const request = { email, requestedAt: services.clock.now() };
  await services.keyValue.setItem(CODE_REQUEST_KEY, JSON.stringify(request));
  return request;
}

/** The last request, if its code can still be valid. */
export async function loadCodeRequest({
  clock,
  keyValue,
}: SignInServices): Promise<CodeRequest | null> {
  const request: CodeRequest | null = JSON.parse(
    (await keyValue.getItem(CODE_REQUEST_KEY)) ?? "null",
  );
  return request && clock.now() - request.requestedAt < CODE_LIFETIME_MS ? request : null;
}

export function clearCodeRequest(keyValue: KeyValueStorage): Promise<void> {
  return keyValue.removeItem(CODE_REQUEST_KEY);
}

/** Seconds until another code can be requested; 0 once it can. */
export function getResendDelayS({ requestedAt }: CodeRequest, now: EpochMs): number {
  const remainingMs = clamp(requestedAt + RESEND_DELAY_MS - now, 0, RESEND_DELAY_MS);
  return Math.ceil(remainingMs / MS_PER_SECOND);
}

export async function verifyCode(
  services: SignInServices,
  email: string,
  code: string,
): Promise<SignInResult> {
  const api = createApiClient(services.network);
  const result = await readData(api.POST("/auth/verify", { body: { email, code } }));
  await clearCodeRequest(services.keyValue);
  return result;
}

export function isWrongCodeError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "wrong_code";
}

export function getSignInErrorMessage(error: unknown): string {
  if (isOfflineError(error)) return "Can't sign in offline";
  if (isWrongCodeError(error)) return "Wrong or expired code";
  return getUserMessage(error);
}
