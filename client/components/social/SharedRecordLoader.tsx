import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { isNotFoundError } from "@/lib/api/errors";

import { AccessEndedState } from "./AccessEndedState";
import { RequestErrorState } from "./RequestErrorState";

interface SharedRecordLoaderProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  accessEndedMessage: string;
  children: (data: Data) => ReactElement;
}

/** Renders a screen for another user's record, and takes it away as soon as access ends. */
export function SharedRecordLoader<Data>({
  query,
  title,
  accessEndedMessage,
  children,
}: SharedRecordLoaderProps<Data>): ReactElement {
  if (isNotFoundError(query.error)) {
    return (
      <Screen title={title}>
        <AccessEndedState message={accessEndedMessage} />
      </Screen>
    );
  }
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {query.isError ? (
        <RequestErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonList heights={[260, 72, 96]} />
      )}
    </Screen>
  );
}
