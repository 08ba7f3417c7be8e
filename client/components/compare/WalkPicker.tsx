import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { SkeletonList } from "@/components/Skeleton";
import { WalkCard } from "@/components/WalkCard";
import { SPACING } from "@/constants/theme";
import { useDogs, useWalks } from "@/hooks/data/records";
import type { WalkRecords } from "@/hooks/result/useWalkRecords";
import { useListContentStyle } from "@/hooks/useListContentStyle";
import { formatDate } from "@/lib/format/time";
import type { WalkFilter } from "@/lib/storage/walkLists";

interface WalkPickerProps {
  /** The walk that the choice will be compared with. */
  first: WalkRecords;
  onSelect: (walkId: string) => void;
}

interface FilterChipsProps {
  trackId: string;
  filter: WalkFilter;
  onChange: (filter: WalkFilter) => void;
}

function FilterChips({ trackId, filter, onChange }: FilterChipsProps): ReactElement {
  const dogs = useDogs().data ?? [];
  return (
    <ChipRow label="Filter walks" isScrollable>
      <Chip
        label="All"
        isSelected={!filter.dogId && !filter.trackId}
        onPress={() => onChange({})}
      />
      <Chip
        label="Same trail"
        icon="trail"
        isSelected={filter.trackId === trackId}
        onPress={() => onChange({ trackId })}
      />
      {dogs.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon="dog"
          isSelected={filter.dogId === id}
          onPress={() => onChange({ dogId: id })}
        />
      ))}
    </ChipRow>
  );
}

export function WalkPicker({ first, onSelect }: WalkPickerProps): ReactElement {
  const contentStyle = useListContentStyle();
  const [filter, setFilter] = useState<WalkFilter>({});
  const walks = useWalks(filter);
  const otherWalks = walks.data?.filter((walk) => walk.id !== first.walk.id);
  const isFiltered = Boolean(filter.dogId ?? filter.trackId);
  const isOnlyWalk = !isFiltered && otherWalks?.length === 0;

  function renderEmptyList(): ReactElement {
    if (walks.isPending) return <SkeletonList heights={[96, 96, 96]} />;
    if (walks.isError) return <ErrorState error={walks.error} onRetry={walks.refetch} />;
    return isFiltered ? (
      <EmptyState
        icon="filter"
        title="No other walk here"
        message="Any two walks can be compared, across dogs and trails."
        action={{ label: "Show all walks", variant: "outline", onPress: () => setFilter({}) }}
      />
    ) : (
      <EmptyState
        icon="columns"
        title="Nothing to compare yet"
        message="After your next walk, see the two side by side here."
      />
    );
  }

  return (
    <FlatList
      data={otherWalks}
      keyExtractor={(walk) => walk.id}
      onEndReached={walks.loadMore}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        isOnlyWalk ? null : (
          <View style={styles.header}>
            <AppText color="textSecondary">
              Choose a walk to set beside {first.dogName} on {formatDate(first.walk.start)}.
            </AppText>
            <FilterChips trackId={first.track.id} filter={filter} onChange={setFilter} />
          </View>
        )
      }
      ListEmptyComponent={renderEmptyList()}
      renderItem={({ item }) => (
        <WalkCard
          walk={item}
          title={item.dogName}
          subtitle={item.trackId === first.track.id ? "Same trail" : item.trackName}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
