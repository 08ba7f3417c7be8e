import { createStore, type StoreApi } from "zustand";

import {
  loadCredentials,
  queueTokenRevocation,
  revokeQueuedTokens,
} from "@/lib/account/credentials";
import { activateAccount, deactivateAccount, eraseAccount } from "@/lib/account/localAccount";
import { type CodeRequest, loadCodeRequest, type SignInResult } from "@/lib/account/signIn";
import { UserFacingError } from "@/lib/errors";
import type { Services } from "@/lib/services";

import { type Session, startSession } from "./session";

export type AccountPhase =
  | { name: "restoring" }
  | { name: "restoreFailed"; error: unknown }
  | { name: "signedOut"; codeRequest: CodeRequest | null }
  | { name: "signedIn"; session: Session };

export interface AccountState {
  phase: AccountPhase;
  /** Reads the stored account at start-up. It needs no network. */
  restore(): Promise<void>;
  /** Also replaces the expired token of the account that is signed in. */
  signIn(result: SignInResult): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Removes the phone's copy of an account that the server has already deleted. */
  eraseLocalCopy(): Promise<void>;
  /** Stops syncing without signing out, when the store is no longer in use. */
  dispose(): Promise<void>;
}

const RESTORE_FAILED_MESSAGE = "Check that the phone has free storage, and try again.";

const SIGNED_OUT: AccountPhase = { name: "signedOut", codeRequest: null };

async function readStoredPhase(services: Services): Promise<AccountPhase> {
  const credentials = await loadCredentials(services.keyValue);
  return credentials
    ? { name: "signedIn", session: await startSession(services, credentials) }
    : { name: "signedOut", codeRequest: await loadCodeRequest(services) };
}

export function createAccountStore(services: Services): StoreApi<AccountState> {
  return createStore<AccountState>((set, get) => {
    function getSession(): Session | null {
      const { phase } = get();
      return phase.name === "signedIn" ? phase.session : null;
    }

    async function endSession(session: Session): Promise<void> {
      await deactivateAccount(services);
      await session.sync.stop();
      set({ phase: SIGNED_OUT });
    }

    return {
      phase: { name: "restoring" },
      async restore() {
        try {
          set({ phase: await readStoredPhase(services) });
        } catch (cause) {
          const error = new UserFacingError(RESTORE_FAILED_MESSAGE, { cause });
          return set({ phase: { name: "restoreFailed", error } });
        }
        await revokeQueuedTokens(services);
      },
      async signIn(result) {
        const expiredSession = getSession();
        const credentials = await activateAccount(services, result);
        await expiredSession?.sync.stop();
        set({ phase: { name: "signedIn", session: await startSession(services, credentials) } });
      },
      async signOut() {
        const session = getSession();
        if (!session) return;
        await endSession(session);
        await queueTokenRevocation(services.keyValue, session.token);
        await revokeQueuedTokens(services);
      },
      async deleteAccount() {
        await getSession()?.api.DELETE("/me");
        await get().eraseLocalCopy();
      },
      async eraseLocalCopy() {
        const session = getSession();
        if (!session) return;
        await endSession(session);
        await eraseAccount(services, session.userId);
      },
      dispose: async () => getSession()?.sync.stop(),
    };
  });
}
