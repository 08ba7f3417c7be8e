import type { ReactElement } from "react";

import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Units } from "@/lib/domain/records";

interface UnitsControlProps {
  value: Units;
  onChange: (units: Units) => void;
}

const OPTIONS = [
  { value: "km", label: "Kilometres" },
  { value: "mi", label: "Miles" },
] as const;

const HINTS: Record<Units, string> = {
  km: "Metres, °C and millilitres",
  mi: "Yards, °F and fluid ounces",
};

export function UnitsControl({ value, onChange }: UnitsControlProps): ReactElement {
  return (
    <Field label="Units" hint={HINTS[value]}>
      <SegmentedControl label="Units" options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
