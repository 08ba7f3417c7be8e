import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

// PLACEHOLDER: its owner replaces this file.
export function FindStartScreen(): ReactElement {
  return <Screen title="FindStart">{null}</Screen>;
}
