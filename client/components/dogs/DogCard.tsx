import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { Icon } from "@/components/icons/Icon";
import { OutcomeBadge } from "@/components/OutcomeBadge";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useDogStatistics } from "@/hooks/data/records";
import { useProgressWalks } from "@/hooks/dogs/useProgressWalks";
import { useUnits } from "@/hooks/useUnits";
import type { Dog } from "@/lib/domain/records";
import { describeDog } from "@/lib/format/dog";
import { getMetricFigure } from "@/lib/format/progress";
import { formatDate } from "@/lib/format/time";
import { formatNumber } from "@/lib/format/units";

import { DogAvatar } from "@/components/DogAvatar";

interface DogCardProps {
  dog: Dog;
}

export function DogCard({ dog }: DogCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const units = useUnits();
  const description = describeDog(dog, useServices().clock.now());
  const { data: statistics } = useDogStatistics(dog.id);
  const lastWalk = useProgressWalks(dog.id, 1).data?.at(0);
  return (
    <Card onPress={() => navigation.navigate("DogDetail", { dogId: dog.id })} style={styles.card}>
      <View style={styles.identity}>
        <DogAvatar dogId={dog.id} name={dog.name} photoUrl={dog.photoUrl} size={64} />
        <View style={styles.text}>
          <AppText variant="figure" numberOfLines={2}>
            {dog.name}
          </AppText>
          {description !== "" && (
            <AppText variant="small" color="textSecondary" numberOfLines={2}>
              {description}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <FigureRow
        figures={[
          { label: "Walks", value: formatNumber(statistics?.walkCount ?? 0) },
          { label: "Found", ...getMetricFigure(statistics?.foundPct ?? null, "foundPct", units) },
          { label: "Held", ...getMetricFigure(statistics?.meanHeldPct ?? null, "heldPct", units) },
        ]}
      />
      {lastWalk && (
        <View style={[styles.lastWalk, { borderColor: colors.border }]}>
          <AppText variant="small" color="textSecondary">
            Last walk {formatDate(lastWalk.start)}
          </AppText>
          <OutcomeBadge outcome={lastWalk.outcome} putBackCount={lastWalk.putBackCount} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1 },
  lastWalk: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
