import { useIsFocused, useNavigation, useScrollToTop } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/FloatingButton";
import { Section } from "@/components/Section";
import { SkeletonList } from "@/components/Skeleton";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { AgeingTrackList } from "@/components/tracks/AgeingTrackList";
import { ImportSheet } from "@/components/tracks/ImportSheet";
import { OpenWalkList } from "@/components/tracks/OpenWalkList";
import { TrackCard } from "@/components/tracks/TrackCard";
import { TrackFilterChips } from "@/components/tracks/TrackFilterChips";
import { TracksHeader } from "@/components/tracks/TracksHeader";
import { BRAND, SPACING } from "@/constants/theme";
import { useTracks } from "@/hooks/data/records";
import { useIsFirstSyncPending, useSyncStatus } from "@/hooks/data/useSyncStatus";
import { useAgeingTracks } from "@/hooks/tracks/useAgeingTracks";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useNow } from "@/hooks/useNow";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import type { TrackFilter } from "@/lib/storage/trackLists";

export function TracksScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const now = useNow(MS_PER_MINUTE / 2);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const [filter, setFilter] = useState<TrackFilter>({});
  const [isImportOpen, setIsImportOpen] = useState(false);
  const tracks = useTracks(filter);
  const ageingTracks = useAgeingTracks().data ?? [];

  const isFirstSyncPending = useIsFirstSyncPending();
  const isAwaitingRecords = useSyncStatus((status) => isFirstSyncPending && status.isSyncing);

  const isFiltered = Boolean(filter.dogId ?? filter.type);
  const hasTracks = Boolean(useTracks().data?.length);
  // An ageing track has its large card, so the list repeats it only as a filter's match.
  const listedTracks = (tracks.data ?? []).filter(
    (track) => isFiltered || !ageingTracks.some(({ id }) => id === track.id),
  );
  const layAction = {
    label: "Lay a trail",
    icon: "plus",
    onPress: () => navigation.navigate("LaySetup"),
  } as const;

  function renderEmptyList(): ReactElement | null {
    if (tracks.isPending || isAwaitingRecords) return <SkeletonList />;
    if (tracks.isError) return <ErrorState error={tracks.error} onRetry={tracks.refetch} />;
    if (isFiltered && hasTracks) {
      return (
        <EmptyState
          icon="search"
          title="No trails match"
          message="None of your trails fits this filter."
          action={{ label: "Show all trails", variant: "outline", onPress: () => setFilter({}) }}
        />
      );
    }
    if (hasTracks) return null;
    return (
      <EmptyState
        icon="blood"
        title="No trails yet"
        message="Walk a route and mark the wound beds. Your dog can work it hours later."
        action={layAction}
      >
        <Button
          label="Import code"
          variant="ghost"
          onPress={() => navigation.navigate("ImportCode", {})}
        />
      </EmptyState>
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarGround, { height: top }]} />
      <FlatList
        ref={listRef}
        data={listedTracks}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <TrackCard track={item} now={now} />}
        initialNumToRender={6}
        onEndReached={tracks.loadMore}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.overscrollGround} />
            <TracksHeader now={now} hasFigures={hasTracks} onImport={() => setIsImportOpen(true)} />
            <SyncBanner />
            <OpenWalkList />
            {ageingTracks.length > 0 && <AgeingTrackList tracks={ageingTracks} now={now} />}
            {(isFiltered || listedTracks.length > 0) && (
              <Section title="Your trails">
                <TrackFilterChips filter={filter} onChange={setFilter} />
              </Section>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + (hasTracks ? FLOATING_BUTTON_CLEARANCE : 0) },
        ]}
      />
      {hasTracks && <FloatingButton {...layAction} />}
      <ImportSheet isOpen={isImportOpen} onClose={() => setIsImportOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBarGround: { backgroundColor: BRAND.green },
  // Continues the header upwards for when iOS pulls the list down.
  overscrollGround: {
    position: "absolute",
    bottom: "100%",
    left: -SPACING.lg,
    right: -SPACING.lg,
    height: 600,
    backgroundColor: BRAND.green,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.xl },
});
