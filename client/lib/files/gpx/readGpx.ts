import type { FileReader } from "@/lib/services/files";

import { FileError } from "@/lib/files/errors";
import { reportProgressAndYield, type TaskOptions } from "@/lib/files/task";
import { GpxParser } from "./GpxParser";
import { BYTES_PER_MEGABYTE, MAX_GPX_MEGABYTES } from "./limits";
import type { GpxDocument } from "./types";

const CHUNK_BYTES = 64 * 1024;

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new FileError(
      `The file is larger than ${MAX_GPX_MEGABYTES} MB. Export only the track you need and try again.`,
    );
  }
}

function decodeChunk(decoder: TextDecoder, chunk: Uint8Array): string {
  try {
    return decoder.decode(chunk, { stream: true });
  } catch (cause) {
    throw new FileError(
      "This isn't a GPX file, or it isn't saved as UTF-8 text. Export it as GPX again.",
      { cause },
    );
  }
}

/** Reads and closes `file`. Rejects with a `FileError`, or with a `CancelledError` on abort. */
export async function readGpx(file: FileReader, options: TaskOptions = {}): Promise<GpxDocument> {
  try {
    assertSizeWithinLimit(file.sizeBytes);
    const decoder = new TextDecoder("utf-8", { fatal: true });
    const parser = new GpxParser();
    let byteCount = 0;
    for (let chunk = file.read(CHUNK_BYTES); chunk.length > 0; chunk = file.read(CHUNK_BYTES)) {
      byteCount += chunk.length;
      // An Android content provider may report no size, so `sizeBytes` alone is not enough.
      assertSizeWithinLimit(byteCount);
      parser.write(decodeChunk(decoder, chunk));
      await reportProgressAndYield(options, Math.min(1, byteCount / file.sizeBytes));
    }
    return parser.finish();
  } finally {
    file.close();
  }
}
