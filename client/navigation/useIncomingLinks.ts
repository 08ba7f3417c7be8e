import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { parseCodeLink } from "@/lib/social/codes";

/** iOS opens a document by a file: URL, and Android by a content: URL. */
const FILE_URL = /^(file|content):/i;

/** Opens the screen for a spoorline:// link or a file. Each screen asks before it changes data. */
export function useIncomingLinks(): void {
  const { links } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function openUrl(url: string | null): void {
      if (url === null) return;
      const link = parseCodeLink(url);
      if (link) {
        navigation.navigate(link.kind === "friend" ? "AddFriend" : "ImportCode", {
          code: link.code,
        });
      } else if (FILE_URL.test(url)) {
        navigation.navigate("ImportFile", { uri: url });
      }
    }
    void links.getInitialUrl().then(openUrl);
    return links.onUrl(openUrl);
  }, [links, navigation]);
}
