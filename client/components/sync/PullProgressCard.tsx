import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { formatNumber } from "@/lib/format/units";
import type { PullProgress } from "@/lib/sync/pull";

interface PullProgressCardProps {
  progress: PullProgress;
  isPaused: boolean;
}

export function PullProgressCard({ progress, isPaused }: PullProgressCardProps): ReactElement {
  const { pulledCount, totalCount } = progress;
  return (
    <Card>
      <AppText variant="bodyStrong">Fetching your log</AppText>
      <ProgressBar label="Fetching your log" fraction={pulledCount / totalCount} />
      <AppText variant="small" color="textSecondary">
        {formatNumber(pulledCount)} of {formatNumber(totalCount)} entries.{" "}
        {isPaused ? "The rest follows when you're back online." : "You can use the app meanwhile."}
      </AppText>
    </Card>
  );
}
