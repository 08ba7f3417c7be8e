import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import { getUnsentPhoto, toJpegDataUri } from "@/lib/storage/photos";
import { type DogPhotoSource, loadPhoto } from "@/lib/sync/photos";

import { useLocalQuery } from "./useLocalQuery";

/** The dog's photo as a data URI; null if it has none, or until it has been downloaded. */
export function useDogPhoto({ dogId, photoUrl }: DogPhotoSource): string | null {
  const session = useSession();
  const { clock } = useServices();
  const { data: unsentPhoto } = useLocalQuery(["unsentPhoto", dogId], (database) =>
    dogId ? getUnsentPhoto(database, dogId) : null,
  );
  const { data: storedPhoto } = useQuery({
    queryKey: ["photo", photoUrl],
    queryFn: photoUrl ? () => loadPhoto(session, photoUrl, clock.now()) : skipToken,
    // A new photo gets a new URL.
    staleTime: Infinity,
    gcTime: MS_PER_MINUTE,
    placeholderData: keepPreviousData,
  });
  const jpegBase64 = unsentPhoto ? unsentPhoto.jpegBase64 : photoUrl && storedPhoto;
  return jpegBase64 ? toJpegDataUri(jpegBase64) : null;
}
