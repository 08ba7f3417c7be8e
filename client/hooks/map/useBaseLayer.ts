import { useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { useServices } from "@/contexts/ServicesContext";

import type { BaseLayer } from "@/components/map/types";

interface BaseLayerSetting {
  /** Null until the stored choice has been read. */
  baseLayer: BaseLayer | null;
  setBaseLayer: (baseLayer: BaseLayer) => Promise<void>;
}

const BASE_LAYER_KEY = "baseLayer";
const baseLayerSchema = z.enum(["standard", "satellite", "plain"]).catch("standard");

/** The layer that the user last chose, shared by every map on this phone. */
export function useBaseLayer(): BaseLayerSetting {
  const { keyValue } = useServices();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: [BASE_LAYER_KEY],
    queryFn: async () => baseLayerSchema.parse(await keyValue.getItem(BASE_LAYER_KEY)),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return {
    baseLayer: data ?? (isError ? "standard" : null),
    setBaseLayer: (baseLayer) => {
      queryClient.setQueryData([BASE_LAYER_KEY], baseLayer);
      return keyValue.setItem(BASE_LAYER_KEY, baseLayer);
    },
  };
}
