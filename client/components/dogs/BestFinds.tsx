import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { IconName } from "@/components/icons/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useUnits } from "@/hooks/useUnits";
import type { DogProgress, ProgressWalk } from "@/lib/analysis/progress";
import { formatCount } from "@/lib/format/labels";
import { formatAge, formatDate } from "@/lib/format/time";
import { formatDistance } from "@/lib/format/units";

interface BestFindsProps {
  progress: DogProgress;
}

export function BestFinds({ progress }: BestFindsProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { oldestFound, longestFound, foundCount } = progress;
  if (!oldestFound || !longestFound) {
    return (
      <ListGroup title="Best finds">
        <ListRow
          icon="award"
          title="No finds yet"
          subtitle="The oldest and the longest trail found will show here."
        />
      </ListGroup>
    );
  }

  const renderRow = (title: string, icon: IconName, walk: ProgressWalk): ReactElement => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={`${walk.trackName} · ${formatDate(walk.start)}`}
      onPress={() => navigation.navigate("WalkResult", { walkId: walk.id })}
    />
  );
  return (
    <ListGroup title="Best finds" footnote={`Out of ${formatCount(foundCount, "walk")} found.`}>
      {renderRow(`Oldest trail: ${formatAge(oldestFound.ageH)}`, "clock", oldestFound)}
      {renderRow(
        `Longest trail: ${formatDistance(longestFound.trackLengthM, units)}`,
        "trail",
        longestFound,
      )}
    </ListGroup>
  );
}
