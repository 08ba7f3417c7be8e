import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { RecordLoader } from "@/components/RecordLoader";
import { TrimEditor } from "@/components/result/TrimEditor";
import { Screen } from "@/components/Screen";
import { useWalkRecords } from "@/hooks/result/useWalkRecords";
import { getTrimmableRange } from "@/lib/result/trimRange";
import type { ScreenProps } from "@/navigation/types";

export function WalkTrimScreen({ route, navigation }: ScreenProps<"WalkTrim">): ReactElement {
  return (
    <RecordLoader query={useWalkRecords(route.params.walkId)} noun="Walk">
      {({ track, walk }) => {
        const range = walk.state === "review" ? getTrimmableRange(walk.path) : null;
        if (range) return <TrimEditor track={track} walk={walk} range={range} />;
        return (
          <Screen title="Trim walk">
            <EmptyState
              icon="scissors"
              title="This walk can't be trimmed"
              message={
                walk.state === "closed"
                  ? "It has been closed, so its figures are final."
                  : "Too little of it was recorded."
              }
              action={{ label: "Go back", variant: "outline", onPress: navigation.goBack }}
            />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
