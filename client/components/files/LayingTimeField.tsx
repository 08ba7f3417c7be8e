import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { useServices } from "@/contexts/ServicesContext";
import type { EpochMs } from "@/lib/domain/geometry";

interface LayingTimeFieldProps {
  /** Null until the user has chosen, because a wrong default would give a wrong age. */
  value: EpochMs | null;
  maximum: EpochMs;
  error?: string;
  onChange: (laidStart: EpochMs) => void;
}

const LABEL = "When was it laid?";

export function LayingTimeField({
  value,
  maximum,
  error,
  onChange,
}: LayingTimeFieldProps): ReactElement {
  const { DatePicker } = useServices().views;
  return (
    <Field
      label={LABEL}
      hint="The file has no recorded times. The trail's age counts from this."
      error={error}
    >
      {value === null ? (
        <Button
          label="Set the time"
          icon="calendar"
          variant="secondary"
          onPress={() => onChange(maximum)}
        />
      ) : (
        <DatePicker
          mode="datetime"
          label={LABEL}
          value={value}
          maximum={maximum}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
