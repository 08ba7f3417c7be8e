import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useSession } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import { toWriteError } from "@/lib/errors";
import { type AccountDatabase, runInTransaction } from "@/lib/storage/database";

/** Runs `write` as one transaction on the phone's database, and shows its failure. */
export function useLocalMutation<Variables = void, Result = void>(
  write: (database: AccountDatabase, variables: Variables) => Result,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useSession();
  const { showError } = useToast();
  return useMutation({
    async mutationFn(variables: Variables) {
      try {
        return runInTransaction(database, () => write(database, variables));
      } catch (error) {
        throw toWriteError(error);
      }
    },
    onError: (error) => showError(error),
  });
}
