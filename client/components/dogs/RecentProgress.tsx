import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { Skeleton } from "@/components/Skeleton";
import { useProgressWalks } from "@/hooks/dogs/useProgressWalks";
import type { ProgressMetric } from "@/lib/analysis/progress";
import { getUserMessage } from "@/lib/errors";

import { MetricSwitch } from "./MetricSwitch";
import { ProgressCard } from "./ProgressCard";

interface RecentProgressProps {
  dogId: string;
}

const RECENT_WALK_COUNT = 20;

export function RecentProgress({ dogId }: RecentProgressProps): ReactElement {
  const navigation = useNavigation();
  const [metric, setMetric] = useState<ProgressMetric>("heldPct");
  const walks = useProgressWalks(dogId, RECENT_WALK_COUNT);
  return (
    <Section
      title="Progress"
      action={{ label: "See all", onPress: () => navigation.navigate("DogProgress", { dogId }) }}
    >
      <MetricSwitch metric={metric} onChange={setMetric} />
      {walks.isPending && <Skeleton height={320} />}
      {walks.isError && (
        <Notice
          tone="danger"
          message={getUserMessage(walks.error)}
          action={{ label: "Try again", onPress: walks.refetch }}
        />
      )}
      {walks.data?.length ? <ProgressCard walks={walks.data} metric={metric} /> : null}
    </Section>
  );
}
