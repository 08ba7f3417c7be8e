import { deflateSync, strToU8, Zip, ZipPassThrough } from "fflate";

import type { FileWriter } from "@/lib/services/files";

import { FileError } from "@/lib/files/errors";

/** The zip format's limit without its 64-bit extension. */
const MAX_ENTRY_COUNT = 65_535;
const DEFLATE_METHOD = 8;

/**
 * An entry that is compressed in one step. `Zip` retains every entry until the end, and each
 * `ZipDeflate` would retain its compressor's buffers with it, about 200 KB.
 */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(bytes: Uint8Array, isFinal: boolean): void {
    this.ondata(null, deflateSync(bytes, { level: 1 }), isFinal);
  }
}

/** Streams a zip archive to `write`, holding the content of one entry at a time. */
export class ZipWriter {
  private readonly zip: Zip;
  private entryCount = 0;

  constructor(write: FileWriter["write"]) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      write(bytes);
    });
  }

  addText(path: string, text: string): void {
    this.addEntry(new DeflatedEntry(path), strToU8(text));
  }

  /** Stores `bytes` without compression, which suits a JPEG. */
  addBytes(path: string, bytes: Uint8Array): void {
    this.addEntry(new ZipPassThrough(path), bytes);
  }

  finish(): void {
    this.zip.end();
  }

  private addEntry(entry: ZipPassThrough, bytes: Uint8Array): void {
    this.entryCount += 1;
    if (this.entryCount > MAX_ENTRY_COUNT) {
      throw new FileError(`An archive holds at most ${MAX_ENTRY_COUNT.toLocaleString()} files.`);
    }
    this.zip.add(entry);
    entry.push(bytes, true);
  }
}
