import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useWalks } from "@/hooks/data/records";
import { formatShortDate } from "@/lib/format/time";

const MAX_ROW_COUNT = 3;

/** The newest walks that still need an outcome. */
export function OpenWalkList(): ReactElement | null {
  const navigation = useNavigation();
  const walks = useWalks({ state: "review" }).data ?? [];
  if (walks.length === 0) return null;
  return (
    <ListGroup title="Waiting for your review">
      {walks.slice(0, MAX_ROW_COUNT).map((walk) => (
        <ListRow
          key={walk.id}
          icon="edit-3"
          title={`${walk.dogName} on ${walk.trackName}`}
          value={formatShortDate(walk.start)}
          onPress={() => navigation.navigate("WalkResult", { walkId: walk.id })}
        />
      ))}
    </ListGroup>
  );
}
