import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, useEffect } from "react";

import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { User } from "@/lib/domain/records";
import { getUser } from "@/lib/storage/user";
import type { Session } from "@/stores/session";

/** The first element of the key of every query that reads the phone's database. */
export const LOCAL_QUERY_KEY = "local";

const SessionContext = createContext<Session | null>(null);
const UserContext = createContext<User | null>(null);

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const { database, userId } = session;
  const queryClient = useQueryClient();
  const { data: user } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, userId, "user"],
    queryFn: () => getUser(database),
    initialData: () => getUser(database),
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The timer merges a burst of writes into one refresh.
    const unsubscribe = database.writes.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
      });
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      // The next account must find nothing of this one.
      queryClient.clear();
    };
  }, [database, queryClient]);

  return (
    <SessionContext value={session}>
      <UserContext value={user}>{children}</UserContext>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useUser(): User {
  return useRequiredContext(UserContext, "UserContext");
}
