import Constants from "expo-constants";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { NetworkService } from "@/lib/services";

const DEVELOPMENT_API_PORT = 8000;

function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");

  // Only a development build has a Metro host, and `npm run dev` starts the server beside it.
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error("EXPO_PUBLIC_API_URL must be set when a release is built");
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export const network: NetworkService = {
  apiUrl: getApiUrl(),
  fetch: (input, init) => fetch(input, init),
  openWebSocket: (url) => new WebSocket(url),
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
