import { type ReactElement, useState } from "react";

import { Icon } from "@/components/icons/Icon";
import { ListRow } from "@/components/ListRow";

interface CollapsedRows<Item> {
  shownItems: readonly Item[];
  /** The list's last row while some items are left out. */
  showAllRow: ReactElement | null;
}

/** Limits a list to its first `collapsedCount` items until the user asks for all of them. */
export function useCollapsedRows<Item>(
  items: readonly Item[],
  collapsedCount: number,
): CollapsedRows<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || items.length <= collapsedCount) return { shownItems: items, showAllRow: null };
  return {
    shownItems: items.slice(0, collapsedCount),
    showAllRow: (
      <ListRow
        title={`Show all ${items.length}`}
        trailing={<Icon name="chevron-down" color="textSecondary" />}
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
}
