import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { GLYPH_PATHS, type GlyphName } from "./glyphs";

export type IconName = GlyphName | keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that replaces `color`, for grounds that do not follow the theme. */
  tint?: string;
}

function isGlyphName(name: IconName): name is GlyphName {
  return name in GLYPH_PATHS;
}

/** Decorative: the control that holds an icon carries the label. */
export function Icon({ name, size = 20, color = "text", tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const stroke = tint ?? colors[color];
  return (
    <View aria-hidden>
      {isGlyphName(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={GLYPH_PATHS[name]}
            fill="none"
            stroke={stroke}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={stroke} />
      )}
    </View>
  );
}
