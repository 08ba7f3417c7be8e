import type { FileService, FileWriter } from "@/lib/services/files";

import { FileError } from "@/lib/files/errors";

function explainWriteFailure<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new FileError("The file couldn't be saved. Free up space on your phone and try again.", {
      cause,
    });
  }
}

/** Creates the file `name`, lets `writeContent` fill it, closes it and resolves to its URI. */
export async function writeFile(
  files: FileService,
  name: string,
  writeContent: (write: FileWriter["write"]) => void | Promise<void>,
): Promise<string> {
  const file = explainWriteFailure(() => files.createFile(name));
  try {
    await writeContent((bytes) => explainWriteFailure(() => file.write(bytes)));
    return file.uri;
  } finally {
    file.close();
  }
}
