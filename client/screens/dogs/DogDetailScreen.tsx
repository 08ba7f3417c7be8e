import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { DogHeaderActions } from "@/components/dogs/DogHeaderActions";
import { DogOverview } from "@/components/dogs/DogOverview";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { RecordLoader } from "@/components/RecordLoader";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { SkeletonList } from "@/components/Skeleton";
import { WalkCard } from "@/components/WalkCard";
import { SPACING } from "@/constants/theme";
import { useDog, useWalks } from "@/hooks/data/records";
import { useListContentStyle } from "@/hooks/useListContentStyle";
import type { Dog } from "@/lib/domain/records";
import { DEFAULT_PAGE_SIZE } from "@/lib/storage/paging";
import type { ScreenProps } from "@/navigation/types";

function DogDetail({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const walks = useWalks({ dogId: dog.id });
  const newestWalk = walks.data?.at(0);
  const hasWalks = newestWalk !== undefined;

  function renderEmptyHistory(): ReactElement {
    if (walks.isPending) return <SkeletonList />;
    if (walks.isError) return <ErrorState error={walks.error} onRetry={walks.refetch} />;
    return (
      <EmptyState
        icon="paw"
        title="No walks yet"
        message="Work a trail together, and the figures, progress and history appear here."
        action={{
          label: "Choose a trail",
          onPress: () => navigation.navigate("Home", { screen: "Tracks" }, { pop: true }),
        }}
      />
    );
  }

  return (
    <Screen
      title="Dog"
      isScrollable={false}
      headerRight={<DogHeaderActions dog={dog} hasWalks={hasWalks} />}
    >
      <FlatList
        data={walks.data}
        keyExtractor={(walk) => walk.id}
        renderItem={({ item }) => <WalkCard walk={item} title={item.trackName} />}
        // A fast scroll past the tall header can otherwise end on rows that are not yet measured.
        initialNumToRender={DEFAULT_PAGE_SIZE}
        onEndReached={walks.loadMore}
        ListHeaderComponent={
          <View style={styles.header}>
            <DogOverview dog={dog} hasWalks={hasWalks} />
            {newestWalk && (
              <Section
                title="History"
                action={{
                  label: "Compare",
                  icon: "columns",
                  onPress: () => navigation.navigate("WalkCompare", { walkId: newestWalk.id }),
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyHistory()}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

export function DogDetailScreen({ route }: ScreenProps<"DogDetail">): ReactElement {
  return (
    <RecordLoader query={useDog(route.params.dogId)} noun="Dog">
      {(dog) => <DogDetail dog={dog} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xl },
});
