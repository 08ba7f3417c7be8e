import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { BRAND } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";

interface IllustrationProps {
  /** Shown in the pin at the end of the trail. */
  icon: IconName;
}

const WIDTH = 240;
const HEIGHT = 132;
const PIN = { x: 196, y: 68, iconSize: 24 };

const SPRUCE = "M0-84l15 26H8l15 24h-9l16 26H4V0h-8v-8h-26l16-26h-9l15-24h-7z";
const SPRUCES = [
  { x: 30, scale: 0.95 },
  { x: 74, scale: 1.3 },
  { x: 122, scale: 0.85 },
  { x: 160, scale: 1.15 },
  { x: 218, scale: 0.75 },
];
/** A dachshund with its nose on the ground, facing right. */
const DOG =
  "M43 82c-9-3-16-11-18-22-.5-3 3-4 4-1 3 9 10 15 21 16h46c8 0 13 4 19 9 6-1 12 2 15 8l13 17c2 3-1 6-4 5l-21-7c-5-2-9-5-12-8l-2 4 6 9h3c4 0 4 5 0 5h-8l-11-12h-4l-3 7h2c4 0 4 5 0 5H79l2-13c-8-1-15-3-21-4l-2 6 4 6h2c4 0 4 5 0 5h-8l-8-11-6 6c4 0 4 5 0 5h-8l6-17c-2-6-1-14 3-18z";
const DOG_EAR = "M115 87c-6 3-9 13-6 21 2 4 7 3 9-1 3-7 3-16-3-20z";

/** A dog that follows a trail through spruces to a pin. */
export function Illustration({ icon }: IllustrationProps): ReactElement {
  const { colors, isDark } = useTheme();
  const treeColor = isDark ? colors.raised : colors.actionSoft;
  const dogColor = isDark ? colors.text : BRAND.green;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {SPRUCES.map(({ x, scale }) => (
          <G key={x} transform={`translate(${x} 117) scale(${scale})`}>
            <Path d={SPRUCE} fill={treeColor} />
          </G>
        ))}
        <Path d="M4 120H236" stroke={treeColor} strokeWidth={6} strokeLinecap="round" />
        <Path d={DOG} fill={dogColor} />
        <Path d={DOG_EAR} fill={BRAND.gold} />
        <Circle cx={126} cy={96} r={1.6} fill={colors.page} />
        <Path
          d="M152 119H196"
          stroke={BRAND.gold}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[0.1, 10.9]}
        />
        <Path d="M196 110l-19-26a25 25 0 1 1 38 0z" fill={BRAND.gold} />
      </Svg>
      <View style={styles.pinIcon}>
        <Icon name={icon} size={PIN.iconSize} tint={BRAND.deepGreen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  pinIcon: {
    position: "absolute",
    left: PIN.x - PIN.iconSize / 2,
    top: PIN.y - PIN.iconSize / 2,
  },
});
