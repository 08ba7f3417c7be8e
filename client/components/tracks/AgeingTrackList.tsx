import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Section } from "@/components/Section";
import { SPACING } from "@/constants/theme";
import type { EpochMs } from "@/lib/domain/geometry";
import type { TrackListItem } from "@/lib/storage/trackLists";

import { AgeingTrackCard } from "./AgeingTrackCard";

interface AgeingTrackListProps {
  tracks: TrackListItem[];
  now: EpochMs;
}

const CARD_GAP = SPACING.md;
/** How much narrower the cards are when the next one must show at the edge. */
const NEXT_CARD_PREVIEW_WIDTH = SPACING.xxl;

export function AgeingTrackList({ tracks, now }: AgeingTrackListProps): ReactElement {
  const [listWidth, setListWidth] = useState(0);
  const cardWidth = listWidth - 2 * SPACING.lg - (tracks.length > 1 ? NEXT_CARD_PREVIEW_WIDTH : 0);
  return (
    <Section title="Ageing now">
      <FlatList
        horizontal
        data={listWidth > 0 ? tracks : []}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <AgeingTrackCard track={item} now={now} width={cardWidth} />}
        initialNumToRender={2}
        snapToInterval={Math.max(0, cardWidth + CARD_GAP)}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  cards: { gap: CARD_GAP, paddingHorizontal: SPACING.lg },
});
