import type { FileService, PickedFile } from '../../src/platform/services';

interface FakeFile {
  name: string;
  content: string | Uint8Array;
}

export interface FakeFiles extends FileService {
  writeFile(name: string, content: FakeFile['content']): string;
  /** Throws if no file was written at `uri`. */
  readFile(uri: string): FakeFile;
  /** Sets the result of the next `pickFile`. Without this call, the user cancels. */
  setNextPickedFile(file: { name: string; text: string; byteCount?: number }): void;
}

export function createFakeFiles(): FakeFiles {
  const filesByUri = new Map<string, FakeFile>();
  let nextPickedFile: PickedFile | null = null;

  function writeFile(name: string, content: FakeFile['content']): string {
    const uri = `file:///cache/${encodeURIComponent(name)}`;
    filesByUri.set(uri, { name, content });
    return uri;
  }

  return {
    writeFile,
    writeTemporaryFile: async (fileName, text) => writeFile(fileName, text),
    readFile(uri) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`No file exists at uri ${uri}`);
      return file;
    },
    setNextPickedFile({ name, text, byteCount = new TextEncoder().encode(text).length }) {
      nextPickedFile = { name, byteCount, readText: async () => text };
    },
    async pickFile() {
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return pickedFile;
    },
  };
}
