import type { NetworkService } from "@/lib/services";

import type { SimulatedProcess } from "./simulatedProcess";

export type NetworkTransport = Pick<NetworkService, "apiUrl" | "fetch" | "openWebSocket">;

/** Passes traffic to `transport` while the phone is online and the process is alive. */
export function createNetworkService(
  process: SimulatedProcess,
  transport: NetworkTransport,
): NetworkService {
  const isReachable = (): boolean => process.isAlive && !process.store.getState().isOffline;

  function assertReachable(): void {
    if (!isReachable()) throw new TypeError("Network request failed");
  }

  return {
    apiUrl: transport.apiUrl,
    async fetch(input, init) {
      assertReachable();
      const response = await transport.fetch(input, init);
      assertReachable();
      return response;
    },
    openWebSocket(url) {
      const socket = transport.openWebSocket(url);
      const closeIfUnreachable = (): void => {
        if (!isReachable()) socket.close();
      };
      const subscriptions = [
        process.watchState("isOffline", closeIfUnreachable),
        process.kills.subscribe(closeIfUnreachable),
      ];
      socket.addEventListener("close", () => subscriptions.forEach((unsubscribe) => unsubscribe()));
      closeIfUnreachable();
      return socket;
    },
    isConnected: async () => isReachable(),
    onConnectivityChange: (listener) =>
      process.watchState("isOffline", (isOffline) => listener(!isOffline)),
  };
}
