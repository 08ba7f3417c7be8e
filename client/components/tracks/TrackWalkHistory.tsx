import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { WalkCard } from "@/components/WalkCard";
import type { LocalPagesResult } from "@/hooks/data/useLocalQuery";
import type { WalkListItem } from "@/lib/storage/walkLists";

interface TrackWalkHistoryProps {
  walks: LocalPagesResult<WalkListItem>;
}

export function TrackWalkHistory({ walks }: TrackWalkHistoryProps): ReactElement {
  return (
    <Section title="Walks">
      {walks.data?.length === 0 && (
        <AppText variant="small" color="textSecondary">
          No dog has worked this trail yet.
        </AppText>
      )}
      {walks.data?.map((walk) => (
        <WalkCard key={walk.id} walk={walk} title={walk.dogName} />
      ))}
      {walks.hasNextPage && (
        <Button label="Show earlier walks" variant="ghost" onPress={walks.loadMore} />
      )}
    </Section>
  );
}
