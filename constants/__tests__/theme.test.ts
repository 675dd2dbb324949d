import { AVATAR_COLORS, CARD_GRADIENT, FIXED_COLORS, PALETTES, TONES } from "../theme";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS_ON_GROUNDS = [
  ...["text", "muted", "primary", "danger"].flatMap((ink) =>
    ["sheet", "card", "band", "pressed"].map((ground) => [ink, ground]),
  ),
  ...Object.values(TONES).flatMap(({ ink, ground }) => [
    [ink, ground],
    ["text", ground],
  ]),
  ["onPrimary", "primary"],
  ["onDanger", "danger"],
];

test("contrast is measured as WCAG does", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, palette) => {
  test.each(INKS_ON_GROUNDS)("%s is readable on %s", (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test("a switch that is off stands out from its panel", () => {
    expect(contrast(palette.switchOff, palette.card)).toBeGreaterThanOrEqual(3);
  });
});

test.each([...AVATAR_COLORS, ...CARD_GRADIENT])("white is readable on %s", (ground) => {
  expect(contrast(FIXED_COLORS.white, ground)).toBeGreaterThanOrEqual(4.5);
});
