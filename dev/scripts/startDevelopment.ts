/** Starts the server, Metro and the preview. Its arguments are passed to the server. */
import concurrently from "concurrently";

const PREVIEW_PORT = 8082;

// Every interface, so that a phone on the same network can reach the server.
const serverArguments = ["--host", "0.0.0.0", ...process.argv.slice(2)].join(" ");

// Without a terminal of its own, Expo needs neither its account nor its debugger's download.
const expoEnv = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

console.log(`Preview: http://localhost:${PREVIEW_PORT} (the first load takes about a minute)\n`);

const { result } = concurrently(
  [
    { name: "server", command: `poetry -P server run python -m dev.server ${serverArguments}` },
    { name: "phone", command: "expo start --dev-client --port 8081", env: expoEnv },
    { name: "preview", command: `expo start dev/preview --port ${PREVIEW_PORT}`, env: expoEnv },
  ],
  { prefix: "name", prefixColors: "auto", killOthersOn: ["failure", "success"] },
);

// The command that failed has printed its reason.
result.catch(() => (process.exitCode = 1));
