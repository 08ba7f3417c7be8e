import type { ReactElement } from "react";

import { DistanceStepper } from "@/components/DistanceStepper";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { DEFAULT_LINE_LENGTH_M, MAX_LINE_LENGTH_M, MIN_LINE_LENGTH_M } from "@/lib/domain/limits";

interface LineLengthFieldProps {
  /** 0 means that the phone is with the dog; null means not answered. */
  lineLengthM: number | null;
  error?: string;
  onChange: (lineLengthM: number) => void;
}

const OPTIONS = [
  { value: true, label: "On a line" },
  { value: false, label: "Phone is with the dog" },
];

export function LineLengthField({
  lineLengthM,
  error,
  onChange,
}: LineLengthFieldProps): ReactElement {
  const isOnLine = lineLengthM === null ? null : lineLengthM > 0;
  return (
    <Field
      label="How does the dog work?"
      hint="On a line you stop behind the dog, and its markers are judged with that in mind."
      error={error}
    >
      <SegmentedControl
        label="How does the dog work?"
        options={OPTIONS}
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
          describe={(distance) => `On a line of ${distance}`}
          onChange={onChange}
        />
      ) : null}
    </Field>
  );
}
