import type { LightColor, TimeOfDay } from "@/lib/colregs/types";

export type Lighting = "night" | "dusk" | "day";

/** At dusk a vessel shows her lights, as at night. */
export function getTimeOfDay(lighting: Lighting): TimeOfDay {
  return lighting === "day" ? "day" : "night";
}

type Rgb = readonly [red: number, green: number, blue: number];

export const LIGHT_COLORS: Readonly<Record<LightColor, string>> = {
  white: "#FFF6E0",
  red: "#FF3B30",
  green: "#1FE08A",
  yellow: "#FFC41F",
};

/** The glow of a white light is cool, so that it never reads as yellow. */
export const GLOW_COLORS: Readonly<Record<LightColor, string>> = {
  ...LIGHT_COLORS,
  white: "#DCE8FF",
  yellow: "#FFAE00",
};

export const NIGHT_COLOR = "#060B18";

export interface Gradient {
  colors: readonly string[];
  positions: readonly number[];
}

export interface BackdropPalette {
  /** From the top of the picture to the horizon. */
  sky: Gradient;
  /** From the horizon to the bottom of the picture. */
  sea: Gradient;
  rippleColor: string;
}

export const BACKDROP_PALETTES: Readonly<Record<Lighting, BackdropPalette>> = {
  night: {
    sky: { colors: ["#02050E", "#06102A", "#102450"], positions: [0, 0.58, 1] },
    sea: { colors: ["#091733", "#050D20", "#02050E"], positions: [0, 0.4, 1] },
    rippleColor: "#6F93D81A",
  },
  dusk: {
    sky: {
      colors: ["#060C26", "#111E4C", "#2A3370", "#5B4480", "#B0647A", "#E3946E"],
      positions: [0, 0.38, 0.66, 0.83, 0.945, 1],
    },
    sea: { colors: ["#7A5A80", "#3A3D74", "#1A2654", "#080F2A"], positions: [0, 0.17, 0.52, 1] },
    rippleColor: "#C99AB52B",
  },
  day: {
    sky: { colors: ["#4C9FEA", "#8EC8F5", "#E4F2FB"], positions: [0, 0.56, 1] },
    sea: { colors: ["#62A9D6", "#2F7DB8", "#15548F"], positions: [0, 0.3, 1] },
    rippleColor: "#FFFFFF38",
  },
};

/** A face has the color `paint × (ambient + direct × exposure) + haze`. */
export interface HullPalette {
  ambient: Rgb;
  direct: Rgb;
  haze: Rgb;
  /** The color of a cabin window, or null where it is plain glass. */
  windowColor: Rgb | null;
  reflectionColor: string;
}

export const DUSK_HULL_PALETTE: HullPalette = {
  ambient: [0.25, 0.29, 0.42],
  direct: [0.4, 0.36, 0.34],
  haze: [0.035, 0.045, 0.085],
  windowColor: [0.86, 0.66, 0.42],
  reflectionColor: "#040818",
};

export const DAY_HULL_PALETTE: HullPalette = {
  ambient: [0.56, 0.61, 0.7],
  direct: [0.5, 0.45, 0.34],
  haze: [0.01, 0.015, 0.02],
  windowColor: null,
  reflectionColor: "#0A2F57",
};
