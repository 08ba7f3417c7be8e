import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

// PLACEHOLDER: its owner replaces this file.
export function DogDetailScreen(): ReactElement {
  return <Screen title="DogDetail">{null}</Screen>;
}
