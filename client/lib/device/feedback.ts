import { setAudioModeAsync } from "expo-audio";
import * as Haptics from "expo-haptics";
import * as Speech from "expo-speech";
import { Platform, Vibration } from "react-native";

import type { FeedbackService } from "@/lib/services";

const VIBRATION_MS = 900;
/** On Android expo-speech rejects a tag with a region, and uses the phone's language instead. */
const SPEECH_LANGUAGE = Platform.OS === "android" ? "en" : "en-GB";

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const feedback: FeedbackService = {
  async speak(text) {
    if (Platform.OS === "ios") {
      // expo-speech sets no audio category, so the silent switch or a locked screen would mute it.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "mixWithOthers",
      });
    }
    // The announcements are in English, whatever the phone's language.
    Speech.speak(text, { language: SPEECH_LANGUAGE });
  },
  playHaptic: (kind) => void HAPTICS[kind](),
  vibrate: () => Vibration.vibrate(VIBRATION_MS),
};
