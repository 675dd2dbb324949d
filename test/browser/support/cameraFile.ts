import { rename, writeFile } from "node:fs/promises";
import sharp from "sharp";

const WIDTH = 720;
const HEIGHT = 960;
const GREY = 128;
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;

function brightnessOf(picture: Buffer): Promise<Buffer> {
  return sharp(picture)
    .flatten({ background: "white" })
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "grey" })
    .greyscale()
    .raw()
    .toBuffer();
}

/** Writes the one-frame video that Chromium's camera plays: this picture, or else a grey wall. */
export async function writeCameraFile(file: string, picture?: Buffer): Promise<void> {
  const brightness = picture ? await brightnessOf(picture) : Buffer.alloc(WIDTH * HEIGHT, GREY);
  const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, GREY);
  // Renamed into place, so that a camera never opens half a file.
  await writeFile(`${file}.next`, [HEADER, brightness, colour]);
  await rename(`${file}.next`, file);
}
