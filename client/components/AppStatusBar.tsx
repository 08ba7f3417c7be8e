import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { useTheme } from "@/contexts/ThemeContext";

export function AppStatusBar(): ReactElement {
  const { isDark } = useTheme();
  return <StatusBar style={isDark ? "light" : "dark"} />;
}
