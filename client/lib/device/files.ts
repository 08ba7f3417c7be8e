import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { FileReader, FileService, SharingService } from "@/lib/services/files";

const createdFilesDirectory = new Directory(Paths.cache, "exports");
/** Where iOS copies a file that another app opens in this one. It never removes the copy. */
const inboxDirectory = new Directory(Paths.document, "Inbox");

/**
 * Android gives no file handle for a content: URI from another app, so a copy is read. It is made
 * at the first read, so that a file can be refused for its size without being copied.
 */
function createReader(source: File): FileReader {
  const copy = new File(Paths.cache, `import-${randomUUID()}`);
  let handle: FileHandle | null = null;
  return {
    name: source.name,
    sizeBytes: source.size ?? 0,
    read(maxBytes) {
      if (!handle) {
        source.copySync(copy);
        handle = copy.open(FileMode.ReadOnly);
      }
      return handle.readBytes(maxBytes);
    },
    close() {
      handle?.close();
      if (copy.exists) copy.delete();
    },
  };
}

export const files: FileService = {
  async pickFile() {
    // Any type, because apps label GPX files in many ways.
    const { result } = await File.pickFileAsync({ mimeTypes: "*/*" });
    return result?.uri ?? null;
  },

  openFile: async (uri) => createReader(new File(uri)),

  createFile(name) {
    const file = new File(createdFilesDirectory, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      write: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },

  clearCreatedFiles() {
    if (createdFilesDirectory.exists) createdFilesDirectory.delete();
    if (inboxDirectory.exists) inboxDirectory.list().forEach((entry) => entry.delete());
  },
};

export const sharing: SharingService = {
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
