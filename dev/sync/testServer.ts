import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

export interface TestServer {
  apiUrl: string;
  stop(): Promise<void>;
}

const LOOPBACK = "127.0.0.1";
const POLL_INTERVAL_MS = 100;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, LOOPBACK);
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the real server on a PostgreSQL database of its own, which `stop` drops. */
export async function startTestServer(): Promise<TestServer> {
  const port = await findFreePort();
  const apiUrl = `http://${LOOPBACK}:${port}`;
  const command = `-P server run python -m dev.server --temporary-database --port ${port}`;
  const server = spawn("poetry", command.split(" "));
  let output = "";
  for (const stream of [server.stdout, server.stderr]) {
    stream.on("data", (chunk) => (output += chunk));
  }
  await once(server, "spawn");
  const exit = once(server, "exit");

  while (!(await isHealthy(apiUrl))) {
    if (server.exitCode !== null) throw new Error(`The server exited at start-up:\n${output}`);
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    apiUrl,
    async stop() {
      server.kill("SIGTERM");
      await exit;
    },
  };
}
