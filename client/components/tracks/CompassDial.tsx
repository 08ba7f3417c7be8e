import type { ReactElement } from "react";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";

import { FONTS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Guidance } from "@/lib/tracks/guidance";

interface CompassDialProps {
  headingDeg: number;
  /** Null while there is no position. */
  guidance: Guidance | null;
  size: number;
}

const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const CARDINAL_POINTS = ["N", "E", "S", "W"];

/** Decorative: the screen states the distance and direction in words. */
export function CompassDial({ headingDeg, guidance, size }: CompassDialProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={100} fill={colors.surface} />
      <G transform={`rotate(${-headingDeg})`}>
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-93}
            y2={angleDeg % 30 === 0 ? -84 : -89}
            transform={`rotate(${angleDeg})`}
            stroke={colors.textSecondary}
            strokeWidth={angleDeg % 30 === 0 ? 1.6 : 0.7}
            strokeLinecap="round"
          />
        ))}
        {CARDINAL_POINTS.map((point, index) => (
          <Text
            key={point}
            y={-68}
            transform={`rotate(${index * 90})`}
            textAnchor="middle"
            fontFamily={FONTS.bold}
            fontSize={13}
            fill={point === "N" ? colors.danger : colors.textSecondary}
          >
            {point}
          </Text>
        ))}
      </G>
      {guidance === null && <Circle r={8} fill={colors.border} />}
      {guidance?.hasArrived === false && (
        <Path
          d="M0-52L30 36 0 19-30 36z"
          transform={`rotate(${guidance.arrowDeg})`}
          fill={colors.action}
          stroke={colors.action}
          strokeWidth={8}
          strokeLinejoin="round"
        />
      )}
      {guidance?.hasArrived && (
        <>
          <Circle r={44} fill={colors.successSoft} />
          <Path
            d="M-18 1l12 12 25-25"
            fill="none"
            stroke={colors.success}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
}
