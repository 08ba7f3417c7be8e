import Constants from "expo-constants";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { ViewServices } from "@/lib/services/views";

import { DatePicker } from "./DatePicker";
import { TileMap } from "./TileMap";

// Android's map crashes on mount without a Google key.
const hasTileMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const views: ViewServices = {
  TileMap: hasTileMap ? TileMap : null,
  DatePicker,
  captureView(view, { width, height }) {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
    return captureRef(view, { format: "png", width: width / scale, height: height / scale });
  },
};
