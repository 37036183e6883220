import type { FileStore } from '@/services/FileStore';

export const LINE_FEED_BYTE = 0x0a;

const CHUNK_BYTES = 128 * 1024;
/** Holds the line of one photo. */
const MAX_LINE_BYTES = 2 * 1024 * 1024;

function joinBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Yields the file in batches of lines, each with its line feed. A line above `MAX_LINE_BYTES` arrives in parts. */
export async function* readLines(fileStore: FileStore, path: string): AsyncGenerator<Uint8Array[]> {
  const reader = await fileStore.openReader(path);
  try {
    let remainder: Uint8Array = new Uint8Array();
    while (true) {
      const chunk = await reader.readChunk(CHUNK_BYTES);
      if (chunk.length === 0) break;

      const bytes = joinBytes(remainder, chunk);
      const lines: Uint8Array[] = [];
      let lineStart = 0;
      let lineEnd = bytes.indexOf(LINE_FEED_BYTE, remainder.length) + 1;
      if (lineEnd === 0 && bytes.length >= MAX_LINE_BYTES) lineEnd = bytes.length;
      while (lineEnd > 0) {
        lines.push(bytes.subarray(lineStart, lineEnd));
        lineStart = lineEnd;
        lineEnd = bytes.indexOf(LINE_FEED_BYTE, lineStart) + 1;
      }
      remainder = bytes.subarray(lineStart);
      yield lines;
    }
    yield [remainder];
  } finally {
    await reader.close();
  }
}
