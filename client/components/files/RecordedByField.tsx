import type { ReactElement } from "react";

import { LineLengthField, type LineLengthLabels } from "@/components/recording/LineLengthField";

interface RecordedByFieldProps {
  /** How far behind the dog the receiver was; 0 for a collar. */
  lineLengthM: number;
  onChange: (lineLengthM: number) => void;
}

const LABELS: LineLengthLabels = {
  label: "Recorded by",
  options: [
    { value: false, label: "Dog's collar" },
    { value: true, label: "Handler" },
  ],
  describeLength: (distance) => `${distance} behind the dog`,
};

export function RecordedByField(props: RecordedByFieldProps): ReactElement {
  return <LineLengthField {...props} labels={LABELS} />;
}
