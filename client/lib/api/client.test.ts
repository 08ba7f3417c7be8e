import type { NetworkService } from "@/lib/services";

import { createApiClient } from "./client";

function createApi(send: typeof fetch) {
  return createApiClient({ apiUrl: "http://localhost", fetch: send } as NetworkService, "token");
}

const neverAnswer: typeof fetch = (_request, init) =>
  new Promise((_resolve, reject) => init?.signal?.addEventListener("abort", reject));

/** Returns a function that advances time and tells how the call has failed so far. */
function watchFailure(call: Promise<unknown>) {
  let kind: string | null = null;
  call.catch((error) => (kind = error.kind));
  return async (durationMs: number) => {
    await jest.advanceTimersByTimeAsync(durationMs);
    return kind;
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

test("the token is sent as a bearer header", async () => {
  const send = jest.fn(async (_request: unknown) => new Response(null, { status: 204 }));
  await createApi(send).DELETE("/me");
  expect((send.mock.calls[0][0] as Request).headers.get("Authorization")).toBe("Bearer token");
});

test("a refusal carries the server's code and message", async () => {
  const body = { code: "expired", message: "This code has expired.", field: null };
  const api = createApi(async () => Response.json(body, { status: 410 }));
  await expect(api.GET("/friends")).rejects.toMatchObject({ ...body, status: 410 });
});

test("a proxy's error page becomes a readable message", async () => {
  const api = createApi(async () => new Response("<h1>Bad Gateway</h1>", { status: 502 }));
  await expect(api.GET("/friends")).rejects.toThrow("server had a problem");
});

test("a network failure is reported as offline", async () => {
  const api = createApi(() => Promise.reject(new TypeError("Network request failed")));
  await expect(api.GET("/friends")).rejects.toMatchObject({ isOffline: true });
});

test("a small request times out after 10 s", async () => {
  const getFailureAfter = watchFailure(createApi(neverAnswer).GET("/friends"));
  expect(await getFailureAfter(9_999)).toBeNull();
  expect(await getFailureAfter(1)).toBe("timeout");
});

test("a large body gets another second for each 4 KB", async () => {
  const body = { code: "x".repeat(40 * 1024) };
  const getFailureAfter = watchFailure(createApi(neverAnswer).POST("/friends", { body }));
  expect(await getFailureAfter(19_999)).toBeNull();
  expect(await getFailureAfter(1)).toBe("timeout");
});

test("a response that stalls after its headers times out", async () => {
  const api = createApi(async (_request, init) => {
    const body = new ReadableStream({
      start: (stream) => init?.signal?.addEventListener("abort", () => stream.error()),
    });
    return new Response(body, { headers: { "Content-Length": "100" } });
  });
  expect(await watchFailure(api.GET("/friends"))(10_000)).toBe("timeout");
});

test.each([
  ["application/json", '[{"id":'],
  ["image/jpeg", "half"],
])("a cut-off %s body is reported as offline", async (contentType, body) => {
  const headers = { "Content-Type": contentType, "Content-Length": "100" };
  const api = createApi(async () => new Response(body, { headers }));
  await expect(api.GET("/friends")).rejects.toMatchObject({ isOffline: true });
});
