import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height of the tab bar, which overlays the tabs' content; null outside the tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** The height that the tab bar or the home indicator covers at the bottom of the screen. */
export function useBottomInset(): number {
  const tabBarInset = useContext(TabBarInsetContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarInset ?? bottom;
}
