import type { FileService, PhotoService, SharingService } from "@/lib/services/files";

import type { DeviceStore } from "./deviceState";

const CACHE_DIRECTORY = "file:///cache/";
const DOCUMENT_DIRECTORY = "file:///documents/";

function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The phone's files, pickers and share sheet. */
export class SimulatedFiles {
  /** What the pickers return next; null means that the user cancels. */
  nextFileUri: string | null = null;
  nextPhoto: Uint8Array | null = null;
  private readonly chunksByUri = new Map<string, Uint8Array[]>();

  constructor(private readonly store: DeviceStore) {}

  addDocument(name: string, bytes: Uint8Array): string {
    const uri = DOCUMENT_DIRECTORY + encodeURIComponent(name);
    this.chunksByUri.set(uri, [bytes]);
    return uri;
  }

  readBytes(uri: string): Uint8Array {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new Error(`No file exists at uri ${uri}`);
    return chunks.length === 1 ? chunks[0] : concatenateChunks(chunks);
  }

  readonly files: FileService = {
    pickFile: async () => this.nextFileUri,
    openFile: async (uri) => {
      const bytes = this.readBytes(uri);
      let offset = 0;
      return {
        name: getFileName(uri),
        sizeBytes: bytes.length,
        read(maxBytes) {
          const chunk = bytes.subarray(offset, offset + maxBytes);
          offset += chunk.length;
          return chunk;
        },
        close() {},
      };
    },
    createFile: (name) => {
      const uri = CACHE_DIRECTORY + encodeURIComponent(name);
      const chunks: Uint8Array[] = [];
      this.chunksByUri.set(uri, chunks);
      return {
        uri,
        write: (bytes) => {
          if (this.store.getState().isDiskFull) throw new Error("No space left on device");
          chunks.push(bytes.slice());
        },
        close() {},
      };
    },
    clearCreatedFiles: () => {
      for (const uri of this.chunksByUri.keys()) {
        if (uri.startsWith(CACHE_DIRECTORY)) this.chunksByUri.delete(uri);
      }
    },
  };

  readonly photos: PhotoService = { pickPhoto: async () => this.nextPhoto };

  readonly sharing: SharingService = {
    shareFile: async (uri, { mimeType, title }) => {
      // The receiving app keeps a copy, which outlives `clearCreatedFiles`.
      const name = getFileName(uri);
      const file = { uri: this.addDocument(name, this.readBytes(uri)), name, mimeType, title };
      this.store.setState((state) => ({ sharedFiles: [...state.sharedFiles, file] }));
    },
    shareText: async (text) => {
      this.store.setState((state) => ({ sharedTexts: [...state.sharedTexts, text] }));
    },
    copyText: async (text) => this.store.setState({ copiedText: text }),
  };
}
