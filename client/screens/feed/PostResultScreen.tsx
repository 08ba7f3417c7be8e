import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

// PLACEHOLDER: its owner replaces this file.
export function PostResultScreen(): ReactElement {
  return <Screen title="PostResult">{null}</Screen>;
}
