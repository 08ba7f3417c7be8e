import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useSession } from "@/contexts/SessionContext";
import { createShareCode, listShareCodes } from "@/lib/social/trackSharing";
import type { ShareCode } from "@/lib/social/types";

import { SOCIAL_QUERY_KEY, SOCIAL_QUERY_OPTIONS } from "./queries";

interface ShareCodes {
  query: UseQueryResult<ShareCode[]>;
  createCode(isBlind: boolean): Promise<void>;
  revokeCode(code: string): Promise<void>;
}

export function useShareCodes(trackId: string): ShareCodes {
  const session = useSession();
  const queryClient = useQueryClient();
  const queryKey = [SOCIAL_QUERY_KEY, "shareCodes", trackId];
  const query = useQuery({
    ...SOCIAL_QUERY_OPTIONS,
    queryKey,
    queryFn: () => listShareCodes(session, trackId),
  });

  async function replaceCode(code: string, replacement: ShareCode | null): Promise<void> {
    // A response that is in flight was read before this change.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ShareCode[]>(queryKey, (shareCodes = []) => {
      const others = shareCodes.filter((shareCode) => shareCode.code !== code);
      return replacement ? [replacement, ...others] : others;
    });
  }

  return {
    query,
    async createCode(isBlind) {
      const shareCode = await createShareCode(session, { trackId, blind: isBlind });
      await replaceCode(shareCode.code, shareCode);
    },
    async revokeCode(code) {
      await session.api.DELETE("/share-codes/{code}", { params: { path: { code } } });
      await replaceCode(code, null);
    },
  };
}
