import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { LineSplitter } from "@/utils/lines";

import { Pacer, type Pace } from "./pace";
import { FileRefusal, MAX_FILE_BYTES, type FileProblem } from "./refusal";

/** A file that the user picked. It is read once, in order, a chunk at a time. */
export interface FileBytes {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

const CHUNK_BYTES = 64 * 1024;
const SIGNATURE_BYTES = 32;

/** How the files start that people pick by mistake. */
const SIGNATURES: [RegExp, FileProblem][] = [
  [/^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/, "workbook"],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|\0.{3}ftyp(?:hei|mif|avi))/s, "picture"],
  [/^(?:\xef\xbb\xbf)?\s*(?:%PDF|\{|\[\s*[{["]|<[?!a-z]|BEGIN:VCALENDAR|dn: )/i, "otherFormat"],
];

function decoderFor(start: Uint8Array): (bytes: Uint8Array, isLast: boolean) => string {
  const signature = isomorphicDecode(start.subarray(0, SIGNATURE_BYTES));
  const [, problem] = SIGNATURES.find(([pattern]) => pattern.test(signature)) ?? [];
  if (problem) throw new FileRefusal(problem);
  const decoder = new TextDecoder(getBOMEncoding(start) ?? undefined, { fatal: true });
  return (bytes, isLast) => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new FileRefusal("encoding");
    }
  };
}

/** Hands over a text file's lines without ever holding the whole of it. */
export async function forEachLine(
  file: FileBytes,
  pace: Pace,
  onLine: (line: string) => void,
): Promise<void> {
  if (file.size > MAX_FILE_BYTES) throw new FileRefusal("tooLarge");
  const pacer = new Pacer(pace);
  const lines = new LineSplitter();
  let decode: ReturnType<typeof decoderFor> | undefined;
  for (let offset = 0; offset < file.size;) {
    const bytes = await file.read(offset, Math.min(CHUNK_BYTES, file.size - offset));
    if (bytes.length === 0) throw new FileRefusal("incomplete");
    offset += bytes.length;
    const isLast = offset >= file.size;
    const text = (decode ??= decoderFor(bytes))(bytes, isLast);
    // No text has these, but UTF-16 that is read as UTF-8 does.
    if (text.includes("\0")) throw new FileRefusal("encoding");
    for (const line of lines.add(text, isLast)) {
      onLine(line);
      if (pacer.isDue) await pacer.pause(offset / file.size);
    }
    if (pacer.isDue) await pacer.pause(offset / file.size);
  }
}
