import type { ComponentProps, ReactElement } from "react";

import { AppText } from "@/components/AppText";

/** The card is a picture of a fixed size, so its text ignores the phone's text size. */
export function CardText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}
