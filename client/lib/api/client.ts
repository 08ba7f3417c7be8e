import createClient, { type Client } from "openapi-fetch";

import type { NetworkService } from "@/lib/services";

import { createHttpError } from "./errors";
import type { paths } from "./generated";
import { fetchWithTimeout } from "./timeout";

/** Every call either succeeds or rejects with an `ApiError`. */
export type ApiClient = Client<paths>;

/** Creates a client that sends `token` on every call, or an anonymous one without it. */
export function createApiClient(network: NetworkService, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: network.apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    async fetch(request) {
      const response = await fetchWithTimeout(network.fetch, request);
      if (!response.ok) throw await createHttpError(response);
      return response;
    },
  });
}

/** Awaits `call` and returns its response body. */
export async function readData<Data>(
  call: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`The response with status ${response.status} is empty.`);
  return data;
}
