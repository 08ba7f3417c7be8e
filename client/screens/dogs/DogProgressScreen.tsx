import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

// PLACEHOLDER: its owner replaces this file.
export function DogProgressScreen(): ReactElement {
  return <Screen title="DogProgress">{null}</Screen>;
}
