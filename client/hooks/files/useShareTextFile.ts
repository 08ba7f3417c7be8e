import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/contexts/ToastContext";
import type { TextFile } from "@/lib/files/export/textFiles";
import { writeFile } from "@/lib/files/export/writeFile";

/** Writes the result of `createFile` and opens the share sheet. A failure shows as a toast. */
export function useShareTextFile(): (title: string, createFile: () => TextFile) => Promise<void> {
  const { files, sharing } = useServices();
  const { showError } = useToast();
  return async (title, createFile) => {
    try {
      const { name, mimeType, text } = createFile();
      const uri = await writeFile(files, name, (write) => write(new TextEncoder().encode(text)));
      await sharing.shareFile(uri, { mimeType, title });
    } catch (error) {
      showError(error);
    }
  };
}
