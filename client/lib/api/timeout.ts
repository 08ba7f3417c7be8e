import { MS_PER_SECOND } from "@/lib/domain/time";

import { createTimeoutError, createUnreachableError } from "./errors";

const BASE_TIMEOUT_MS = 10 * MS_PER_SECOND;
const BYTES_PER_EXTRA_SECOND = 4096;
/** Assumed for a response that does not state its length: a full sync page. */
const DEFAULT_RESPONSE_BYTES = 256 * 1024;

/** A large body gets more time, so that a long walk gets through on a weak signal. */
function getTimeoutMs(bodySizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.floor(bodySizeBytes / BYTES_PER_EXTRA_SECOND) * MS_PER_SECOND;
}

async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  const isImage = headers.get("Content-Type")?.startsWith("image/");
  // React Native's Response does not decode bytes as UTF-8, so text has to stay text.
  const body = isImage ? await response.arrayBuffer() : await response.text();
  return new Response(body || null, { status, headers });
}

/**
 * Sends `request` and reads its whole response, each under a timeout. Rejects with an `ApiError`
 * when no complete answer arrives.
 */
export async function fetchWithTimeout(send: typeof fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const requestSizeBytes = (await request.clone().text()).length;
  let timer = setTimeout(abort, getTimeoutMs(requestSizeBytes));
  request.signal.addEventListener("abort", abort);
  if (request.signal.aborted) abort();
  try {
    const response = await send(request, { signal: controller.signal });
    const responseSizeBytes = Number(response.headers.get("Content-Length"));
    clearTimeout(timer);
    timer = setTimeout(abort, getTimeoutMs(responseSizeBytes || DEFAULT_RESPONSE_BYTES));
    return await bufferResponse(response);
  } catch (error) {
    const isTimeout = controller.signal.aborted && !request.signal.aborted;
    throw isTimeout ? createTimeoutError() : createUnreachableError(error);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener("abort", abort);
  }
}
