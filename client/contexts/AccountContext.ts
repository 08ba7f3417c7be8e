import { createContext } from "react";
import { type StoreApi, useStore } from "zustand";

import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { AccountState } from "@/stores/account";

export const AccountContext = createContext<StoreApi<AccountState> | null>(null);

export function useAccount(): AccountState {
  return useStore(useRequiredContext(AccountContext, "AccountContext"));
}
