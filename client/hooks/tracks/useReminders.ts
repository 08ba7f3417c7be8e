import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";
import { parseReminderTrackId, updateReminders } from "@/lib/tracks/reminders";

import { useAgeingTracks } from "./useAgeingTracks";

/** Keeps a reminder scheduled for each ageing track, and opens the track when one is tapped. */
export function useReminders(): void {
  const services = useServices();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { data: tracks } = useAgeingTracks();

  useEffect(() => {
    if (!tracks) return;
    updateReminders(services, tracks).catch(() =>
      showError("The reminder for your trail couldn't be set."),
    );
  }, [services, tracks, showError]);

  useEffect(
    () =>
      services.notifications.onOpen((notificationId) => {
        const trackId = parseReminderTrackId(notificationId);
        if (trackId) navigation.navigate("TrackDetail", { trackId });
      }),
    [services, navigation],
  );
}
