import { useEffect, type ReactNode } from "react";

import type { EpochMs } from "@/lib/domain/geometry";
import type { FeedbackService, LifecycleService, NotificationService } from "@/lib/services";
import type { CameraService } from "@/lib/services/views";

import { answerPrompt, type DeviceStore } from "./deviceState";
import type { SimulatedProcess } from "./simulatedProcess";

export function createLifecycleService(process: SimulatedProcess): LifecycleService {
  return {
    isForeground: () => process.store.getState().isForeground,
    onForegroundChange: (listener) => process.watchState("isForeground", listener),
    setKeepAwake: async (isKeepingAwake) => process.updateState(() => ({ isKeepingAwake })),
    openSettings: async () =>
      process.updateState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
  };
}

export function createFeedbackService(process: SimulatedProcess): FeedbackService {
  return {
    speak: async (text) =>
      process.updateState((state) => ({ spokenTexts: [...state.spokenTexts, text] })),
    playHaptic: (kind) => process.updateState((state) => ({ haptics: [...state.haptics, kind] })),
    vibrate: () => process.updateState((state) => ({ vibrationCount: state.vibrationCount + 1 })),
  };
}

export function showDueNotifications(store: DeviceStore, now: EpochMs): void {
  const { scheduledNotifications, shownNotifications } = store.getState();
  const dueNotifications = scheduledNotifications.filter(({ t }) => t === null || t <= now);
  if (dueNotifications.length === 0) return;
  store.setState({
    scheduledNotifications: scheduledNotifications.filter(
      (notification) => !dueNotifications.includes(notification),
    ),
    shownNotifications: [...shownNotifications, ...dueNotifications],
  });
}

export function createNotificationService(
  process: SimulatedProcess,
  now: () => EpochMs,
): NotificationService {
  const { store } = process;

  function removeScheduled(id: string): void {
    process.updateState((state) => ({
      scheduledNotifications: state.scheduledNotifications.filter((other) => other.id !== id),
    }));
  }

  return {
    requestAccess: async () => answerPrompt(store, "notification"),
    async schedule(notification) {
      removeScheduled(notification.id);
      process.updateState((state) => ({
        scheduledNotifications: [...state.scheduledNotifications, notification],
      }));
      showDueNotifications(store, now());
    },
    cancel: async (id) => removeScheduled(id),
    listScheduledIds: async () => store.getState().scheduledNotifications.map(({ id }) => id),
    onOpen: process.openedNotificationIds.subscribe,
  };
}

export function createCameraService(process: SimulatedProcess, picture: ReactNode): CameraService {
  return {
    requestAccess: async () => answerPrompt(process.store, "camera"),
    QrScanner: function SimulatedQrScanner({ onScan }) {
      useEffect(() => process.qrPayloads.subscribe(onScan), [onScan]);
      return picture;
    },
  };
}
