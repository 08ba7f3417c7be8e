import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { useDogs } from "@/hooks/data/records";
import { TRACK_TYPES } from "@/lib/domain/records";
import { TRACK_TYPE_LABELS } from "@/lib/format/labels";
import type { TrackFilter } from "@/lib/storage/trackLists";

interface TrackFilterChipsProps {
  filter: TrackFilter;
  onChange: (filter: TrackFilter) => void;
}

export function TrackFilterChips({ filter, onChange }: TrackFilterChipsProps): ReactElement {
  const dogs = (useDogs().data ?? []).filter((dog) => !dog.archived || dog.id === filter.dogId);
  return (
    <ChipRow label="Filter trails" isScrollable>
      <Chip
        role="checkbox"
        label="All"
        isSelected={!filter.dogId && !filter.type}
        onPress={() => onChange({})}
      />
      {dogs.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          icon="dog"
          isSelected={filter.dogId === id}
          onPress={() => onChange({ ...filter, dogId: filter.dogId === id ? undefined : id })}
        />
      ))}
      {TRACK_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={TRACK_TYPE_LABELS[type]}
          icon={type}
          isSelected={filter.type === type}
          onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
        />
      ))}
    </ChipRow>
  );
}
