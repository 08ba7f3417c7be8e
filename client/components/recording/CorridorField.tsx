import type { ReactElement } from "react";

import { CorridorStepper } from "@/components/CorridorStepper";
import { Field } from "@/components/Field";

interface CorridorFieldProps {
  corridorM: number;
  onChange: (corridorM: number) => void;
}

export function CorridorField({ corridorM, onChange }: CorridorFieldProps): ReactElement {
  return (
    <Field label="Corridor" hint="Within this distance, the dog counts as holding the trail.">
      <CorridorStepper label="Corridor" valueM={corridorM} onChange={onChange} />
    </Field>
  );
}
