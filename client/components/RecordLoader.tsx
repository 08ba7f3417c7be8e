import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";
import { SkeletonList } from "./Skeleton";

interface RecordLoaderProps<Data> {
  /** Its data is null when the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** What users call the record, such as "Trail". */
  noun: string;
  children: (data: Data) => ReactElement;
}

/** Renders a screen for one record, or a whole screen for its loading, failed or missing state. */
export function RecordLoader<Data>({
  query,
  noun,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  const navigation = useNavigation();
  if (query.data) return children(query.data);
  return (
    <Screen title={noun}>
      {query.isPending && <SkeletonList heights={[240, 72, 160]} />}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="search"
          title={`This ${noun.toLowerCase()} is gone`}
          message="It was deleted, on this phone or another."
          action={{ label: "Go back", variant: "outline", onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
