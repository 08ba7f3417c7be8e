import type { ReactElement } from "react";

import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useServices } from "@/contexts/ServicesContext";
import type { EpochMs } from "@/lib/domain/geometry";
import { formatDateTime } from "@/lib/format/time";
import type { WalkChoices } from "@/lib/recording/walkSetup";

type RelaidChoice = Pick<WalkChoices, "isRelaid" | "relaidAt">;

interface RelaidFieldProps {
  laidStart: EpochMs;
  value: RelaidChoice;
  /** The latest time that can be picked. */
  maximum: EpochMs;
  error?: string;
  onChange: (change: Partial<RelaidChoice>) => void;
}

const LABEL = "Was the trail laid again?";

const OPTIONS = [
  { value: false, label: "No, same scent" },
  { value: true, label: "Laid again" },
];

export function RelaidField({
  laidStart,
  value,
  maximum,
  error,
  onChange,
}: RelaidFieldProps): ReactElement {
  const { DatePicker } = useServices().views;
  const hint = value.isRelaid
    ? "The trail's age is counted from this time."
    : `Its age is counted from ${formatDateTime(laidStart)}.`;
  return (
    <Field label={LABEL} hint={hint} error={error}>
      <SegmentedControl
        label={LABEL}
        options={OPTIONS}
        value={value.isRelaid}
        onChange={(isRelaid) => onChange({ isRelaid })}
      />
      {value.isRelaid && (
        <DatePicker
          mode="datetime"
          label="Laid again at"
          value={value.relaidAt}
          maximum={maximum}
          onChange={(relaidAt) => onChange({ relaidAt })}
        />
      )}
    </Field>
  );
}
