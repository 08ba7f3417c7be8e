/** A file that is open for sequential reading. */
export interface FileReader {
  name: string;
  sizeBytes: number;
  /** Returns up to `maxBytes` further bytes, and an empty array at the end of the file. */
  read(maxBytes: number): Uint8Array;
  close(): void;
}

/** A new file in the cache directory that is open for sequential writing. */
export interface FileWriter {
  uri: string;
  write(bytes: Uint8Array): void;
  close(): void;
}

export interface FileService {
  /** Opens the system's file picker. Resolves to the file's URI, or null if the user cancels. */
  pickFile(): Promise<string | null>;
  openFile(uri: string): Promise<FileReader>;
  createFile(name: string): FileWriter;
  /** Removes every file that `createFile` made. */
  clearCreatedFiles(): void;
}

export interface SharingService {
  shareFile(uri: string, options: { mimeType: string; title: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface PhotoService {
  /**
   * Opens the system's image picker and resizes the choice to at most 1,024 px.
   * Resolves to JPEG bytes, or null if the user cancels.
   */
  pickPhoto(): Promise<Uint8Array | null>;
}
