import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useDogStatistics } from "@/hooks/data/records";
import { useDogActions } from "@/hooks/dogs/useDogActions";
import type { Dog } from "@/lib/domain/records";

import { DogFigures } from "./DogFigures";
import { DogHeader } from "./DogHeader";
import { RecentProgress } from "./RecentProgress";

interface DogOverviewProps {
  dog: Dog;
  hasWalks: boolean;
}

/** Everything above the history. It reads totals and recent walks, never the whole history. */
export function DogOverview({ dog, hasWalks }: DogOverviewProps): ReactElement {
  const { restoreDog } = useDogActions(dog);
  const { data: statistics } = useDogStatistics(dog.id);
  return (
    <>
      <DogHeader dog={dog} />
      {dog.archived && (
        <Notice
          tone="neutral"
          icon="archive"
          title="Archived"
          message="This dog is not offered for new walks."
          action={{ label: "Restore", onPress: restoreDog }}
        />
      )}
      {statistics && statistics.walkCount > 0 && (
        <>
          <DogFigures statistics={statistics} />
          <RecentProgress dogId={dog.id} />
        </>
      )}
      {statistics?.walkCount === 0 && hasWalks && (
        <Notice message="Statistics count closed walks. Open a walk below and choose its outcome." />
      )}
    </>
  );
}
