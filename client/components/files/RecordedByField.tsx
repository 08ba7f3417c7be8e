import type { ReactElement } from "react";

import { DistanceStepper } from "@/components/DistanceStepper";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { DEFAULT_LINE_LENGTH_M, MAX_LINE_LENGTH_M, MIN_LINE_LENGTH_M } from "@/lib/domain/limits";

interface RecordedByFieldProps {
  /** How far behind the dog the receiver was; 0 for a collar. */
  lineLengthM: number;
  onChange: (lineLengthM: number) => void;
}

const OPTIONS = [
  { value: false, label: "Dog's collar" },
  { value: true, label: "Handler" },
];

export function RecordedByField({ lineLengthM, onChange }: RecordedByFieldProps): ReactElement {
  const isByHandler = lineLengthM > 0;
  return (
    <Field label="Recorded by">
      <SegmentedControl
        label="Recorded by"
        options={OPTIONS}
        value={isByHandler}
        onChange={(hasLine) => onChange(hasLine ? lineLengthM || DEFAULT_LINE_LENGTH_M : 0)}
      />
      {isByHandler && (
        <DistanceStepper
          label="Line length"
          valueM={lineLengthM}
          minM={MIN_LINE_LENGTH_M}
          maxM={MAX_LINE_LENGTH_M}
          step={1}
          describe={(distance) => `${distance} behind the dog`}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
