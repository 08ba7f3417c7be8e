import type { ComponentProps, ReactElement } from "react";

import { Comparison } from "@/components/compare/Comparison";
import { WalkPicker } from "@/components/compare/WalkPicker";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { useWalkRecords } from "@/hooks/result/useWalkRecords";
import type { ScreenProps } from "@/navigation/types";

interface ComparisonLoaderProps extends Omit<ComponentProps<typeof Comparison>, "second"> {
  secondWalkId: string;
}

function ComparisonLoader({ secondWalkId, ...props }: ComparisonLoaderProps): ReactElement {
  return (
    <RecordLoader query={useWalkRecords(secondWalkId)} noun="Walk">
      {(second) => <Comparison {...props} second={second} />}
    </RecordLoader>
  );
}

export function WalkCompareScreen({ route, navigation }: ScreenProps<"WalkCompare">): ReactElement {
  const { walkId, otherWalkId } = route.params;
  const setOtherWalkId = (id?: string): void => navigation.setParams({ otherWalkId: id });
  return (
    <RecordLoader query={useWalkRecords(walkId)} noun="Walk">
      {(first) =>
        otherWalkId ? (
          <ComparisonLoader
            first={first}
            secondWalkId={otherWalkId}
            onChangeSecond={() => setOtherWalkId(undefined)}
          />
        ) : (
          <Screen title="Compare with" isScrollable={false}>
            <WalkPicker first={first} onSelect={setOtherWalkId} />
          </Screen>
        )
      }
    </RecordLoader>
  );
}
