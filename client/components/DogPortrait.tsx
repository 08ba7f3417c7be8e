import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icons/Icon";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface DogPortraitProps {
  /** Null shows a drawn dog. */
  photoUri: string | null;
  size: number;
}

const ICON_SCALE = 0.55;

/** Decorative: the dog's name always stands beside it. */
export function DogPortrait({ photoUri, size }: DogPortraitProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.actionSoft }]}
    >
      {photoUri ? (
        <Image source={{ uri: photoUri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="dog" color="action" size={size * ICON_SCALE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
