import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  // By default the library pauses work while offline. Most queries read the phone itself, and a
  // request must fail at once, so that its screen can say so.
  const options = { networkMode: "always" } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
