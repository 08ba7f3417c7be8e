import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";

import type { LinkService } from "@/lib/services";
import { parseCodeLink } from "@/lib/social/codes";

/** iOS opens a document by a file: URL, and Android by a content: URL. */
const FILE_URL = /^(file|content):/i;

/** Holds a link from its arrival until the user is signed in and the navigator is mounted. */
const usePendingUrl = create<{ url: string | null }>(() => ({ url: null }));

export function useLinkListener(links: LinkService): void {
  useEffect(() => {
    function storeUrl(url: string | null): void {
      if (url !== null) usePendingUrl.setState({ url });
    }
    void links.getInitialUrl().then(storeUrl);
    return links.onUrl(storeUrl);
  }, [links]);
}

/** Opens the screen for a spoorline:// link or a file. Each screen asks before it changes data. */
export function useLinkNavigation(): void {
  const navigation = useNavigation();
  const { url } = usePendingUrl();

  useEffect(() => {
    if (url === null) return;
    usePendingUrl.setState({ url: null });
    const link = parseCodeLink(url);
    if (link) {
      navigation.navigate(link.kind === "friend" ? "AddFriend" : "ImportCode", { code: link.code });
    } else if (FILE_URL.test(url)) {
      navigation.navigate("ImportFile", { uri: url });
    }
  }, [url, navigation]);
}
