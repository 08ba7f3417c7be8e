import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCasedWidth, type LineStyle } from "./lineStyles";

interface CasedPathProps {
  pathData: string;
  lineStyle: LineStyle;
  /** The length of one point in the units of `pathData`. */
  unitsPerPoint?: number;
}

export function CasedPath({
  pathData,
  lineStyle,
  unitsPerPoint = 1,
}: CasedPathProps): ReactElement {
  const { color, width, casingColor, dash } = lineStyle;
  const path = { d: pathData, fill: "none", strokeLinejoin: "round" } as const;
  return (
    <>
      {casingColor && (
        <Path
          {...path}
          stroke={casingColor}
          strokeWidth={getCasedWidth(lineStyle) * unitsPerPoint}
          strokeLinecap="round"
        />
      )}
      <Path
        {...path}
        stroke={color}
        strokeWidth={width * unitsPerPoint}
        strokeLinecap={dash ? "butt" : "round"}
        strokeDasharray={dash?.map((length) => length * unitsPerPoint)}
      />
    </>
  );
}
