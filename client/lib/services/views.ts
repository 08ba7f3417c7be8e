import type { ComponentType } from "react";
import type { View } from "react-native";

import type { MapViewProps } from "@/components/map/types";
import type { EpochMs } from "@/lib/domain/geometry";

import type { PermissionStatus } from "./location";

export interface QrScannerProps {
  /** Called for each camera frame that holds a QR code, so possibly many times. */
  onScan: (payload: string) => void;
}

export interface CameraService {
  requestAccess(): Promise<PermissionStatus>;
  /** Fills its parent with the camera picture. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface DatePickerProps {
  mode: "date" | "datetime";
  label: string;
  value: EpochMs;
  maximum: EpochMs;
  onChange: (value: EpochMs) => void;
}

export interface ViewServices {
  /** The platform's map, or null where there is none and the plain map is the only layer. */
  TileMap: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
  /** Renders `view` to a PNG file of `size` pixels and resolves to its URI. */
  captureView(view: View, size: { width: number; height: number }): Promise<string>;
}
