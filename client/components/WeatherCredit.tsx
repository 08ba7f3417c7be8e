import type { ReactElement } from "react";

import { AppText } from "./AppText";

interface WeatherCreditProps {
  source: string;
}

/** The provider's licence (CC BY 4.0) requires this line wherever its data is shown. */
export function WeatherCredit({ source }: WeatherCreditProps): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      Weather data by {source}
    </AppText>
  );
}
