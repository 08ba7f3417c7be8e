import { MS_PER_MINUTE } from "@/lib/domain/time";
import type { NetworkService } from "@/lib/services";

import { getBackoffMs } from "./backoff";

/** "ready" follows each connection; events from the time before it may have been missed. */
export type ServerEvent = "ready" | "sync" | "friends" | "feed";

interface EventSocket {
  /** Connects now, unless there is a connection already, and reconnects until `close`. */
  open(): void;
  close(): void;
}

interface EventSocketOptions {
  network: NetworkService;
  token: string;
  onEvent(event: ServerEvent): void;
  onTokenRefused(): void;
}

const TOKEN_REFUSED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = MS_PER_MINUTE;

export function createEventSocket(options: EventSocketOptions): EventSocket {
  const { network, token, onEvent, onTokenRefused } = options;
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function open(): void {
    if (socket) return;
    clearTimeout(reconnectTimer);
    const newSocket = network.openWebSocket(`${network.apiUrl.replace(/^http/, "ws")}/events`);
    // The token travels in the first message, because URLs end up in logs.
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token }));
    newSocket.onmessage = ({ data }) => {
      attemptCount = 0;
      const { type }: { type: ServerEvent } = JSON.parse(data);
      onEvent(type);
    };
    newSocket.onclose = ({ code }) => {
      socket = null;
      if (code === TOKEN_REFUSED_CLOSE_CODE) return onTokenRefused();
      attemptCount += 1;
      reconnectTimer = setTimeout(open, getBackoffMs(attemptCount, MAX_RECONNECT_DELAY_MS));
    };
    socket = newSocket;
  }

  function close(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  return { open, close };
}
