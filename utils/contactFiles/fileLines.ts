import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import type { PickedFile } from "@/types/filePicker";
import { LineSplitter } from "@/utils/lines";

import { Pacer, type Pace } from "./pace";
import { FileRefusal, MAX_FILE_BYTES, type FileProblem } from "./refusal";

/** It is read once, in order, a chunk at a time. */
export type FileBytes = Pick<PickedFile, "size" | "read">;

const CHUNK_BYTES = 64 * 1024;
const SIGNATURE_BYTES = 32;
// Reading the clock takes longer than reading a line of a photo.
const LINES_PER_CHECK = 50;

/** How the files start that people pick by mistake. */
const SIGNATURES: [RegExp, FileProblem][] = [
  [/^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/, "workbook"],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|\0.{3}ftyp(?:hei|mif|avi))/s, "picture"],
  [/^(?:\xef\xbb\xbf)?\s*(?:%PDF|\{|\[\s*[{["]|<[?!a-z]|BEGIN:VCALENDAR|dn: )/i, "otherFormat"],
  // UTF-16 with no byte-order mark would pass for UTF-8.
  [/^\0?(?:[^\0]\0){2}/, "encoding"],
];

type Decoder = InstanceType<typeof TextDecoder>;

function decoderFor(start: Uint8Array): Decoder {
  const signature = isomorphicDecode(start.subarray(0, SIGNATURE_BYTES));
  const [, problem] = SIGNATURES.find(([pattern]) => pattern.test(signature)) ?? [];
  if (problem) throw new FileRefusal(problem);
  return new TextDecoder(getBOMEncoding(start) ?? undefined, { fatal: true });
}

/** Gives nothing for bytes that are not text. Without bytes, it ends the text. */
function decode(decoder: Decoder, bytes?: Uint8Array): string | undefined {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch {
    return undefined;
  }
}

/** Hands over a text file's lines without ever holding the whole of it. */
export async function forEachLine(
  file: FileBytes,
  pace: Pace,
  onLine: (line: string) => void,
): Promise<{ endsMidCharacter: boolean }> {
  if (file.size > MAX_FILE_BYTES) throw new FileRefusal("tooLarge");
  const pacer = new Pacer(pace);
  const lines = new LineSplitter();
  let decoder: Decoder | undefined;
  let lineCount = 0;
  for (let offset = 0; offset < file.size;) {
    const bytes = await file.read(offset, Math.min(CHUNK_BYTES, file.size - offset));
    if (bytes.length === 0) throw new FileRefusal("incomplete");
    offset += bytes.length;
    const text = decode((decoder ??= decoderFor(bytes)), bytes);
    if (text === undefined) throw new FileRefusal("encoding");
    for (const line of lines.add(text, offset >= file.size)) {
      onLine(line);
      lineCount += 1;
      if (lineCount % LINES_PER_CHECK === 0 && pacer.isDue) await pacer.pause(offset / file.size);
    }
    if (pacer.isDue) await pacer.pause(offset / file.size);
  }
  return { endsMidCharacter: decoder !== undefined && decode(decoder) === undefined };
}
