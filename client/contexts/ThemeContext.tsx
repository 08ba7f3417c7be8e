import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";

import { COLORS, type ColorScheme, type ThemeColors } from "@/constants/theme";
import { useRequiredContext } from "@/hooks/useRequiredContext";

import { useServices } from "./ServicesContext";

const APPEARANCE_KEY = "appearance";
const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");

export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => Promise<void>;
}

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colors: COLORS.light, isDark: false },
  dark: { colors: COLORS.dark, isDark: true },
};

const ThemeContext = createContext(THEMES.light);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders `children` in `scheme`, whatever the user's appearance setting is. */
export function FixedTheme({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { keyValue } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [appearance, setAppearance] = useState<Appearance>("system");

  useEffect(() => {
    void keyValue
      .getItem(APPEARANCE_KEY)
      .then((stored) => setAppearance(appearanceSchema.parse(stored)));
  }, [keyValue]);

  const setting = useMemo<AppearanceSetting>(
    () => ({
      appearance,
      setAppearance: (next) => {
        setAppearance(next);
        return keyValue.setItem(APPEARANCE_KEY, next);
      },
    }),
    [appearance, keyValue],
  );

  return (
    <AppearanceContext value={setting}>
      <FixedTheme scheme={appearance === "system" ? systemScheme : appearance}>
        {children}
      </FixedTheme>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, "AppearanceContext");
}
