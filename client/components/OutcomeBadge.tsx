import type { ReactElement } from "react";

import type { Outcome } from "@/lib/domain/records";
import { formatOutcome } from "@/lib/format/labels";

import { Badge, type BadgeProps } from "./Badge";

interface OutcomeBadgeProps {
  /** Null for a walk that is still in review. */
  outcome: Outcome | null;
  putBackCount?: number;
}

export const OUTCOME_STYLES: Record<Outcome, Required<Omit<BadgeProps, "label">>> = {
  found: { tone: "success", icon: "check" },
  not_found: { tone: "danger", icon: "x" },
  broken_off: { tone: "warning", icon: "slash" },
};

export function OutcomeBadge({ outcome, putBackCount = 0 }: OutcomeBadgeProps): ReactElement {
  if (outcome === null) return <Badge label="To review" icon="edit-3" />;
  return <Badge label={formatOutcome(outcome, putBackCount)} {...OUTCOME_STYLES[outcome]} />;
}
