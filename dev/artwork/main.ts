import path from "node:path";
import sharp from "sharp";

import { FIXED_COLORS } from "@/constants/theme";

const ROOT = path.join(__dirname, "../..");

// The mark, centred on the origin.
const RADIUS = 26;
const STROKE = 10;
const OFFSET = 17;
const GAP = 3;
const MARK_WIDTH = 2 * (OFFSET + RADIUS) + STROKE;

interface Picture {
  file: string;
  pixels: number;
  /** The share of the picture's width that the mark takes. */
  scale: number;
  ground?: "square" | "rounded";
}

const PICTURES: Picture[] = [
  { file: "assets/images/icon.png", pixels: 1024, scale: 0.7, ground: "square" },
  // Android may crop all but a circle 61% as wide. It also tints this one for themed icons.
  { file: "assets/images/adaptive-icon.png", pixels: 1024, scale: 0.48 },
  { file: "assets/images/notification-icon.png", pixels: 96, scale: 0.92 },
  { file: "assets/images/splash-icon.png", pixels: 1024, scale: 0.8 },
  { file: "dev/public/favicon.png", pixels: 64, scale: 0.8, ground: "rounded" },
];

/** The left (-1) or right (1) ring. Each is cut where the other passes over it, which links them. */
function ring(side: -1 | 1): string {
  const top = side * RADIUS;
  return `
    <mask id="cut${side}" maskUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <rect x="-60" y="-60" width="120" height="120" fill="white"/>
      <path d="M${-side * OFFSET} ${-top} a${RADIUS} ${RADIUS} 0 0 1 ${top} ${top}"
        fill="none" stroke="black" stroke-width="${STROKE + 2 * GAP}"/>
    </mask>
    <circle cx="${side * OFFSET}" r="${RADIUS}" mask="url(#cut${side})"
      fill="none" stroke="white" stroke-width="${STROKE}"/>`;
}

async function draw({ file, pixels, scale, ground }: Picture): Promise<void> {
  const side = MARK_WIDTH / scale;
  const corner = ground === "rounded" ? side / 5 : 0;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <rect width="${side}" height="${side}" rx="${corner}" fill="${ground ? FIXED_COLORS.brand : "none"}"/>
      <g transform="translate(${side / 2} ${side / 2})">${ring(-1)}${ring(1)}</g>
    </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground === "square") picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(path.join(ROOT, file));
  console.log(file);
}

void Promise.all(PICTURES.map(draw));
