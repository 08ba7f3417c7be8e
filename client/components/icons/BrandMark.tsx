import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { BRAND } from "@/constants/theme";

interface BrandMarkProps {
  size: number;
  color?: string;
}

/** An S-shaped trail that leads from its start ring to a hoof print. */
export function BrandMark({ size, color = BRAND.gold }: BrandMarkProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={20} cy={81} r={8} fill="none" stroke={color} strokeWidth={7} />
      <Path
        d="M29 81H62a15 15 0 0 0 0-30H36a15 15 0 0 1 0-30H52"
        fill="none"
        stroke={color}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d="M92 18C87 11 78 7 70 7c-5 0-8 2.5-8 6s3 6 7 6c7 0 16 1 23-1zM92 24c-5 7-14 11-22 11-5 0-8-2.5-8-6s3-6 7-6c7 0 16-1 23 1z"
        fill={color}
      />
    </Svg>
  );
}
