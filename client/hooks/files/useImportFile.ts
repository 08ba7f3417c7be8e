import { useNavigation } from "@react-navigation/native";

import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";

/** Lets the user pick a file and opens its import. With `trackId`, it is a walk of that track. */
export function useImportFile(): (trackId?: string) => Promise<void> {
  const { files } = useServices();
  const { showError } = useToast();
  const navigation = useNavigation();
  return async (trackId) => {
    try {
      const uri = await files.pickFile();
      if (uri !== null) navigation.navigate("ImportFile", { uri, trackId });
    } catch (error) {
      showError(error);
    }
  };
}
