import type { ReactElement } from "react";

import { CodeEntryScreen } from "@/components/social/CodeEntryScreen";
import { useToast } from "@/contexts/ToastContext";
import { useFriendshipActions } from "@/hooks/social/useFriendships";
import { describeRequestResult } from "@/lib/social/friendships";
import type { ScreenProps } from "@/navigation/types";

export function AddFriendScreen({ navigation, route }: ScreenProps<"AddFriend">): ReactElement {
  const { sendRequest } = useFriendshipActions();
  const { showToast } = useToast();

  async function addFriend(code: string): Promise<void> {
    showToast(describeRequestResult(await sendRequest(code)));
    if (navigation.isFocused()) navigation.popTo("Home", { screen: "Friends" });
  }

  return <CodeEntryScreen kind="friend" prefill={route.params} onSubmit={addFriend} />;
}
