import type { ReactElement } from "react";

import type { Action } from "@/hooks/useGuardedAction";

import { ListGroup } from "./ListGroup";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";

export interface SheetAction extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "leading" | "isDestructive"
> {
  onPress: Action;
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ onPress, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              return onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
