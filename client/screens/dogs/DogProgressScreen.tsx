import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BestFinds } from "@/components/dogs/BestFinds";
import { MetricSwitch } from "@/components/dogs/MetricSwitch";
import { ProgressBreakdowns } from "@/components/dogs/ProgressBreakdowns";
import { ProgressCard } from "@/components/dogs/ProgressCard";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { SPACING } from "@/constants/theme";
import { useDog } from "@/hooks/data/records";
import { useProgressWalks } from "@/hooks/dogs/useProgressWalks";
import { useBottomInset } from "@/hooks/useBottomInset";
import { buildDogProgress, type ProgressMetric, type ProgressWalk } from "@/lib/analysis/progress";
import type { Dog } from "@/lib/domain/records";
import type { ScreenProps } from "@/navigation/types";

/** The switch stays above the scrolling cards, because it changes every one of them. */
function ProgressReport({ walks }: { walks: ProgressWalk[] }): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.xxl;
  const [metric, setMetric] = useState<ProgressMetric>("heldPct");
  const progress = useMemo(() => buildDogProgress(walks), [walks]);
  return (
    <>
      <View style={styles.switch}>
        <MetricSwitch metric={metric} onChange={setMetric} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ProgressCard walks={walks} metric={metric} />
        <ProgressBreakdowns progress={progress} metric={metric} />
        <BestFinds progress={progress} />
      </ScrollView>
    </>
  );
}

function DogProgress({ dog }: { dog: Dog }): ReactElement {
  const walks = useProgressWalks(dog.id);
  const title = `Progress · ${dog.name}`;
  if (walks.data?.length) {
    return (
      <Screen title={title} isScrollable={false}>
        <ProgressReport walks={walks.data} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {walks.isPending && <SkeletonList heights={[50, 320, 240]} />}
      {walks.isError && <ErrorState error={walks.error} onRetry={walks.refetch} />}
      {walks.isSuccess && (
        <EmptyState
          icon="trending-up"
          title="No closed walks yet"
          message="Close a walk with its outcome, and it counts here."
        />
      )}
    </Screen>
  );
}

export function DogProgressScreen({ route }: ScreenProps<"DogProgress">): ReactElement {
  return (
    <RecordLoader query={useDog(route.params.dogId)} noun="Dog">
      {(dog) => <DogProgress dog={dog} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
