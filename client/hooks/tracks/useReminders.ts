import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";
import { useActiveTrackId } from "@/hooks/recording/useActiveTrackId";
import { parseReminderTrackId, updateReminders } from "@/lib/tracks/reminders";

import { useAgeingTracks } from "./useAgeingTracks";

/** Keeps a reminder scheduled for each ageing track until its walk starts, and opens a tapped one. */
export function useReminders(): void {
  const services = useServices();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { data: tracks } = useAgeingTracks();
  const activeTrackId = useActiveTrackId();

  useEffect(() => {
    if (!tracks) return;
    const unwalkedTracks = tracks.filter(({ id }) => id !== activeTrackId);
    updateReminders(services, unwalkedTracks).catch(() =>
      showError("The reminder for your trail couldn't be set."),
    );
  }, [services, tracks, activeTrackId, showError]);

  useEffect(
    () =>
      services.notifications.onOpen((notificationId) => {
        const trackId = parseReminderTrackId(notificationId);
        if (trackId) navigation.navigate("TrackDetail", { trackId });
      }),
    [services, navigation],
  );
}
