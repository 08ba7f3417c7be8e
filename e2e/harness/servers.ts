const TEST_PREVIEW_PORT = 8091;
const TEST_API_PORT = 8010;
const EXPORT_TIMEOUT_MS = 600_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Each of these settings names a running server to use in place of a new one. */
const E2E_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
const E2E_API_URL = process.env.E2E_API_URL;

export const PREVIEW_URL = E2E_PREVIEW_URL ?? `http://localhost:${TEST_PREVIEW_PORT}`;
export const API_URL = E2E_API_URL ?? `http://127.0.0.1:${TEST_API_PORT}`;

const previewServer = {
  name: "preview",
  command: `npm run export:preview && sirv dev/preview/dist --single --quiet --port ${TEST_PREVIEW_PORT}`,
  url: PREVIEW_URL,
  timeout: EXPORT_TIMEOUT_MS,
};

const apiServer = {
  name: "server",
  // The filter drops the log line of each request.
  command: `poetry -P server run python -m dev.server --temporary-database --port ${TEST_API_PORT} 2>&1 | grep -v INFO >&2`,
  url: `${API_URL}/health`,
  // Lets the server drop its database.
  gracefulShutdown: { signal: "SIGTERM", timeout: SHUTDOWN_TIMEOUT_MS },
} as const;

export const TEST_SERVERS = [
  ...(E2E_API_URL ? [] : [apiServer]),
  ...(E2E_PREVIEW_URL ? [] : [previewServer]),
];
