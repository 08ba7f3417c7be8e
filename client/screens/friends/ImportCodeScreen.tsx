import type { ReactElement } from "react";

import { CodeEntryScreen } from "@/components/social/CodeEntryScreen";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useOpenCopy } from "@/hooks/social/useOpenCopy";
import { requestShareCodeCopy } from "@/lib/social/requests";
import type { ScreenProps } from "@/navigation/types";

export function ImportCodeScreen({ route }: ScreenProps<"ImportCode">): ReactElement {
  const { api } = useSession();
  const { createId } = useServices();
  const openCopy = useOpenCopy();

  async function importCode(code: string): Promise<void> {
    const copyId = createId();
    openCopy(await requestShareCodeCopy(api, code, copyId), copyId);
  }

  return <CodeEntryScreen kind="track" prefill={route.params} onSubmit={importCode} />;
}
