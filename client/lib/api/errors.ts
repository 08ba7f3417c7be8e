import { z } from "zod";

import { UserFacingError } from "@/lib/errors";

const UNAUTHORIZED = 401;
const NOT_FOUND = 404;
const REQUEST_TIMEOUT = 408;
const TOO_MANY_REQUESTS = 429;
const FIRST_SERVER_ERROR = 500;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().nullish(),
});

interface ApiErrorDetails {
  status?: number;
  code?: string;
  field?: string | null;
  retryAfterS?: number;
  cause?: unknown;
}

/** Any failed request. */
export class ApiError extends UserFacingError {
  override name = "ApiError";
  readonly kind: "unreachable" | "timeout" | "http";
  readonly status: number | null;
  readonly code: string | null;
  readonly field: string | null;
  readonly retryAfterS: number | null;

  constructor(kind: ApiError["kind"], message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.field = details.field ?? null;
    this.retryAfterS = details.retryAfterS ?? null;
  }

  /** Whether no answer arrived. */
  get isOffline(): boolean {
    return this.kind !== "http";
  }

  get isUnauthorized(): boolean {
    return this.status === UNAUTHORIZED;
  }

  get isRateLimited(): boolean {
    return this.status === TOO_MANY_REQUESTS;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    if (this.status === null) return true;
    return (
      this.isRateLimited || this.status === REQUEST_TIMEOUT || this.status >= FIRST_SERVER_ERROR
    );
  }
}

export function createUnreachableError(cause: unknown): ApiError {
  const message = "Can't reach Spoorline. Check your connection and try again.";
  return new ApiError("unreachable", message, { cause });
}

export function createTimeoutError(): ApiError {
  return new ApiError("timeout", "The connection is too slow. Try again with a better signal.");
}

export async function createHttpError(response: Response): Promise<ApiError> {
  const { status } = response;
  // A proxy's error page is not JSON, and gets the general message.
  const body = errorBodySchema.safeParse(await response.json().catch(() => null)).data;
  const message =
    status === UNAUTHORIZED
      ? "Your sign-in has expired. Sign in again from Settings."
      : (body?.message ?? "Spoorline's server had a problem. Try again in a moment.");
  const retryAfterS = Number(response.headers.get("Retry-After")) || undefined;
  return new ApiError("http", message, { ...body, status, retryAfterS });
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.isOffline;
}

/** The server answers alike for a deleted record and for one that the user may no longer see. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === NOT_FOUND;
}
