import type { ReactElement } from "react";

import { DistanceStepper } from "@/components/DistanceStepper";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { DEFAULT_LINE_LENGTH_M, MAX_LINE_LENGTH_M, MIN_LINE_LENGTH_M } from "@/lib/domain/limits";

export interface LineLengthLabels {
  label: string;
  hint?: string;
  /** `value` says whether there is a line. */
  options: { value: boolean; label: string }[];
  describeLength: (distance: string) => string;
}

interface LineLengthFieldProps {
  /** 0 means that the phone is with the dog; null means not answered. */
  lineLengthM: number | null;
  error?: string;
  labels?: LineLengthLabels;
  onChange: (lineLengthM: number) => void;
}

const DEFAULT_LABELS: LineLengthLabels = {
  label: "How does the dog work?",
  hint: "On a line you stop behind the dog, and its markers are judged with that in mind.",
  options: [
    { value: true, label: "On a line" },
    { value: false, label: "Phone is with the dog" },
  ],
  describeLength: (distance) => `On a line of ${distance}`,
};

export function LineLengthField({
  lineLengthM,
  error,
  labels: { label, hint, options, describeLength } = DEFAULT_LABELS,
  onChange,
}: LineLengthFieldProps): ReactElement {
  const isOnLine = lineLengthM === null ? null : lineLengthM > 0;
  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={isOnLine}
        onChange={(hasLine) => onChange(hasLine ? lineLengthM || DEFAULT_LINE_LENGTH_M : 0)}
      />
      {lineLengthM ? (
        <DistanceStepper
          label="Line length"
          valueM={lineLengthM}
          minM={MIN_LINE_LENGTH_M}
          maxM={MAX_LINE_LENGTH_M}
          step={1}
          describe={describeLength}
          onChange={onChange}
        />
      ) : null}
    </Field>
  );
}
