import { readThemeColors } from "../tests/support/theme-colors";

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PLAIN_SURFACES = ["background", "surface", "muted"];
const SOFT_SURFACES = ["primary-soft", "success-soft", "destructive-soft", "warning-soft"];
const SURFACES_BY_TEXT_TOKEN = {
  foreground: [...PLAIN_SURFACES, ...SOFT_SURFACES, "raised"],
  "muted-foreground": [...PLAIN_SURFACES, ...SOFT_SURFACES],
  primary: [...PLAIN_SURFACES, "primary-soft"],
  success: [...PLAIN_SURFACES, "success-soft"],
  destructive: [...PLAIN_SURFACES, "destructive-soft"],
  warning: ["background", "surface", "warning-soft"],
  "primary-foreground": ["primary", "destructive"],
  "night-foreground": ["night"],
  "night-muted": ["night"],
};
const TOKEN_PAIRS = Object.entries(SURFACES_BY_TEXT_TOKEN).flatMap(([textToken, surfaceTokens]) =>
  surfaceTokens.map((surfaceToken) => [textToken, surfaceToken])
);

describe.each(["light", "dark"])("the %s theme", (themeName) => {
  const colors = readThemeColors(themeName);

  it.each(TOKEN_PAIRS)("gives %s on %s a contrast of at least 4.5", (textToken, surfaceToken) => {
    const ratio = getContrastRatio(
      colors[`--color-${textToken}`],
      colors[`--color-${surfaceToken}`]
    );
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
