import { StackActions, useNavigation, useRoute } from "@react-navigation/native";

import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";

/** Lets the user pick a file and opens its import. With `trackId`, it is a walk of that track. */
export function useImportFile(): (trackId?: string) => Promise<void> {
  const { files } = useServices();
  const { showError } = useToast();
  const navigation = useNavigation();
  // A new screen reads the file afresh, even when its URI is that of the refused one.
  const openScreen = useRoute().name === "ImportFile" ? StackActions.replace : StackActions.push;
  return async (trackId) => {
    try {
      const uri = await files.pickFile();
      if (uri !== null) navigation.dispatch(openScreen("ImportFile", { uri, trackId }));
    } catch (error) {
      showError(error);
    }
  };
}
