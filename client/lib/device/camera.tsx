import { Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CameraService, QrScannerProps } from "@/lib/services/views";

function QrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera: CameraService = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,
  QrScanner,
};
