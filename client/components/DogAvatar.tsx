import type { ReactElement } from "react";

import { Avatar } from "./Avatar";
import { useDogPhoto } from "@/hooks/data/useDogPhoto";

import { DogPortrait } from "./DogPortrait";

interface DogAvatarProps {
  name: string;
  photoUrl: string | null;
  /** For the user's own dogs only: it also finds a photo that has not been uploaded yet. */
  dogId?: string;
  size?: number;
}

/** The dog's photo, or else its initials, which tell several dogs apart. */
export function DogAvatar({ name, photoUrl, dogId, size = 44 }: DogAvatarProps): ReactElement {
  const photoUri = useDogPhoto({ dogId, photoUrl });
  return photoUri ? (
    <DogPortrait photoUri={photoUri} size={size} />
  ) : (
    <Avatar name={name} size={size} />
  );
}
