import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { RecordingBanner } from "@/components/recording/RecordingBanner";
import { useIncomingRequestCount } from "@/hooks/social/useFriendships";
import { useSocialEvents } from "@/hooks/social/useSocialEvents";
import { useReminders } from "@/hooks/tracks/useReminders";
import { TabBarInsetContext } from "@/hooks/useBottomInset";
import { useRecordingNavigation } from "@/hooks/recording/useRecordingNavigation";
import { DogsScreen } from "@/screens/dogs/DogsScreen";
import { FeedScreen } from "@/screens/feed/FeedScreen";
import { FriendsScreen } from "@/screens/friends/FriendsScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { TracksScreen } from "@/screens/tracks/TracksScreen";

import { useLinkNavigation } from "./incomingLinks";
import { TabBar } from "./TabBar";
import type { HomeTabParams } from "./types";

const Tabs = createBottomTabNavigator<HomeTabParams>();

/** Stays mounted beneath every other screen, so it also hosts the app-wide listeners. */
export function HomeTabs(): ReactElement {
  const [tabBarInset, setTabBarInset] = useState(0);
  const requestCount = useIncomingRequestCount();
  useRecordingNavigation();
  useLinkNavigation();
  useReminders();
  useSocialEvents();

  return (
    <TabBarInsetContext value={tabBarInset}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <View
            style={styles.overlay}
            onLayout={(event) => setTabBarInset(event.nativeEvent.layout.height)}
          >
            <RecordingBanner />
            <TabBar {...props} />
          </View>
        )}
      >
        <Tabs.Screen name="Tracks" component={TracksScreen} />
        <Tabs.Screen name="Dogs" component={DogsScreen} />
        <Tabs.Screen name="Feed" component={FeedScreen} />
        <Tabs.Screen
          name="Friends"
          component={FriendsScreen}
          options={{ tabBarBadge: requestCount }}
        />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </TabBarInsetContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
