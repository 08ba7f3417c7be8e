import { MS_PER_SECOND } from "@/lib/domain/time";

import { createTimeoutError, createUnreachableError } from "./errors";

const NO_CONTENT = 204;
const BASE_TIMEOUT_MS = 10 * MS_PER_SECOND;
const BYTES_PER_EXTRA_SECOND = 4096;
/** Assumed for a response that does not state its length: a full sync page. */
const DEFAULT_RESPONSE_BYTES = 256 * 1024;

/** A large body gets more time, so that a long walk gets through on a weak signal. */
function getTimeoutMs(bodySizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.floor(bodySizeBytes / BYTES_PER_EXTRA_SECOND) * MS_PER_SECOND;
}

// On Android, expo/fetch resolves a body that was cut off with the bytes received so far. The two
// readers below throw instead, so that it counts as a lost connection.

async function readCompleteBytes(response: Response): Promise<ArrayBuffer> {
  const bytes = await response.arrayBuffer();
  const expectedLength = Number(response.headers.get("Content-Length"));
  if (bytes.byteLength < expectedLength) {
    throw new Error(`The response body has ${bytes.byteLength} of ${expectedLength} bytes.`);
  }
  return bytes;
}

async function readCompleteText(response: Response): Promise<string> {
  const text = await response.text();
  const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
  if (isJson && response.status !== NO_CONTENT) JSON.parse(text);
  return text;
}

async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  const isImage = headers.get("Content-Type")?.startsWith("image/");
  // React Native's Response does not decode bytes as UTF-8, so text has to stay text.
  const body = await (isImage ? readCompleteBytes(response) : readCompleteText(response));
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
