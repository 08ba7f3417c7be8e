import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/contexts/ThemeContext";
import { DogDetailScreen } from "@/screens/dogs/DogDetailScreen";
import { DogFormScreen } from "@/screens/dogs/DogFormScreen";
import { DogProgressScreen } from "@/screens/dogs/DogProgressScreen";
import { PostResultScreen } from "@/screens/feed/PostResultScreen";
import { ExportDataScreen } from "@/screens/files/ExportDataScreen";
import { ImportFileScreen } from "@/screens/files/ImportFileScreen";
import { AddFriendScreen } from "@/screens/friends/AddFriendScreen";
import { FriendTrackScreen } from "@/screens/friends/FriendTrackScreen";
import { FriendTracksScreen } from "@/screens/friends/FriendTracksScreen";
import { ImportCodeScreen } from "@/screens/friends/ImportCodeScreen";
import { ScanCodeScreen } from "@/screens/friends/ScanCodeScreen";
import { ShareTrackScreen } from "@/screens/friends/ShareTrackScreen";
import { LayLiveScreen } from "@/screens/recording/LayLiveScreen";
import { LaySetupScreen } from "@/screens/recording/LaySetupScreen";
import { LaySummaryScreen } from "@/screens/recording/LaySummaryScreen";
import { RecordingRecoveryScreen } from "@/screens/recording/RecordingRecoveryScreen";
import { WalkLiveScreen } from "@/screens/recording/WalkLiveScreen";
import { WalkSetupScreen } from "@/screens/recording/WalkSetupScreen";
import { DeleteAccountScreen } from "@/screens/settings/DeleteAccountScreen";
import { EditProfileScreen } from "@/screens/settings/EditProfileScreen";
import { ReauthenticateScreen } from "@/screens/settings/ReauthenticateScreen";
import { SyncStatusScreen } from "@/screens/settings/SyncStatusScreen";
import { FindStartScreen } from "@/screens/tracks/FindStartScreen";
import { TrackDetailScreen } from "@/screens/tracks/TrackDetailScreen";
import { TrackEditScreen } from "@/screens/tracks/TrackEditScreen";
import { WalkCompareScreen } from "@/screens/walks/WalkCompareScreen";
import { WalkImageScreen } from "@/screens/walks/WalkImageScreen";
import { WalkResultScreen } from "@/screens/walks/WalkResultScreen";
import { WalkTrimScreen } from "@/screens/walks/WalkTrimScreen";

import { HomeTabs } from "./HomeTabs";
import { TransitionOverlay } from "./TransitionOverlay";
import type { AppStackParams } from "./types";

const Stack = createNativeStackNavigator<AppStackParams>();

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.page,
      card: colors.page,
      border: colors.border,
    },
  };

  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          layout={({ state, children }) => (
            <TransitionOverlay routeKey={state.routes[state.index].key}>
              {children}
            </TransitionOverlay>
          )}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
        >
          <Stack.Screen name="Home" component={HomeTabs} />

          <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
          <Stack.Screen name="TrackEdit" component={TrackEditScreen} />
          <Stack.Screen name="FindStart" component={FindStartScreen} />

          <Stack.Screen name="LaySetup" component={LaySetupScreen} />
          <Stack.Screen name="WalkSetup" component={WalkSetupScreen} />
          {/* A back swipe in a pocket or with a wet glove must not leave a recording. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="LayLive" component={LayLiveScreen} />
            <Stack.Screen name="LaySummary" component={LaySummaryScreen} />
            <Stack.Screen name="WalkLive" component={WalkLiveScreen} />
            <Stack.Screen name="RecordingRecovery" component={RecordingRecoveryScreen} />
          </Stack.Group>

          {/* Dragging a chart or a scrubber must not start iOS's full-screen back swipe. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="WalkResult" component={WalkResultScreen} />
            <Stack.Screen name="WalkTrim" component={WalkTrimScreen} />
            <Stack.Screen name="WalkCompare" component={WalkCompareScreen} />
            <Stack.Screen name="PostResult" component={PostResultScreen} />
            <Stack.Screen name="DogDetail" component={DogDetailScreen} />
            <Stack.Screen name="DogProgress" component={DogProgressScreen} />
          </Stack.Group>
          <Stack.Screen name="WalkImage" component={WalkImageScreen} />
          <Stack.Screen name="DogForm" component={DogFormScreen} />

          <Stack.Screen name="AddFriend" component={AddFriendScreen} />
          <Stack.Screen name="FriendTracks" component={FriendTracksScreen} />
          <Stack.Screen name="FriendTrack" component={FriendTrackScreen} />
          <Stack.Screen name="ShareTrack" component={ShareTrackScreen} />
          <Stack.Screen name="ImportCode" component={ImportCodeScreen} />
          <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
          <Stack.Screen name="ImportFile" component={ImportFileScreen} />

          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="ExportData" component={ExportDataScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
