import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";

import { BrandCard } from "./BrandCard";

interface FriendHeadingProps {
  displayName: string;
}

export function FriendHeading({ displayName }: FriendHeadingProps): ReactElement {
  return (
    <BrandCard picture={<Avatar name={displayName} size={60} />}>
      <AppText variant="label" color="action">
        Training partner
      </AppText>
      <AppText variant="heading" role="heading" numberOfLines={3}>
        {displayName}
      </AppText>
    </BrandCard>
  );
}
