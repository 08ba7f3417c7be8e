import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { useServices } from "@/contexts/ServicesContext";
import { type Action, useGuardedAction } from "@/hooks/useGuardedAction";

interface TouchableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SpringPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { damping: 30, stiffness: 500, mass: 0.6 };
const PRESSED_SCALE_LOSS = 0.025;
const PRESSED_OPACITY_LOSS = 0.15;
const DISABLED_OPACITY = 0.4;

export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { feedback } = useServices();
  const { runAction } = useGuardedAction(onPress);
  const pressDepth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_LOSS * pressDepth.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_LOSS * pressDepth.get() }],
  }));

  return (
    <SpringPressable
      role="button"
      disabled={disabled}
      onPress={() => {
        feedback.playHaptic("light");
        void runAction();
      }}
      onPressIn={(event) => {
        pressDepth.set(withSpring(1, PRESS_SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressDepth.set(withSpring(0, PRESS_SPRING));
        onPressOut?.(event);
      }}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
