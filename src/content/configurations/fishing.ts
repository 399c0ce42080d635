import type { Hull } from "@/content/hulls/types";
import { FISHING_BOAT, LARGE_TRAWLER, TRAWLER } from "@/content/hulls/working-vessels";
import type { Configuration, Light, LightColor, Position, Shape } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createLight, createMastheadLights, createSideAndSternLights, createStack } from "./lights";
import { createShapeStack } from "./shapes";

/** Annex I 4(a): 2 to 6 m from the red and white lights, and between them and the sidelights. */
const OUTLYING_GEAR: Position = { x: FISHING_BOAT.signal.x, y: 4.6, z: 9.6 };

/** Annex II 1: a pair below the Rule 26 lights, on its own mast so that the signals stay apart. */
function createLowerPair(hull: Hull, colors: LightColor[]): Light[] {
  return createStack(hull, colors, {
    x: hull.signal.x + hull.length * 0.17,
    z: hull.signal.z - 2.7 * hull.stackSpacing,
  });
}

function createPurseSeineLights(hull: Hull): Light[] {
  return createLowerPair(hull, ["yellow", "yellow"]).map((light, index) => ({
    ...light,
    isFlashing: true,
    alternatePhase: index === 0 ? 0 : 1,
  }));
}

function createCones(hull: Hull): Shape[] {
  return createShapeStack(hull, ["cone-down", "cone-up"]);
}

function showTrawling(hull: Hull, otherLights: Light[] = []): Display {
  return {
    lights: [
      ...(hull.length >= 50 ? createMastheadLights(hull, { hasAfterLight: false }) : []),
      ...createStack(hull, ["green", "white"]),
      ...otherLights,
    ],
    shapes: createCones(hull),
  };
}

function showTrawlingWithWay(hull: Hull, otherLights: Light[] = []): Display {
  return showTrawling(hull, [...otherLights, ...createSideAndSternLights(hull)]);
}

function showFishing(hull: Hull, otherLights: Light[] = []): Display {
  return {
    lights: [...createStack(hull, ["red", "white"]), ...otherLights],
    shapes: createCones(hull),
  };
}

function showOutlyingGear(hull: Hull, otherLights: Light[] = []): Display {
  return {
    ...showFishing(hull, [createLight("white", "all-round", OUTLYING_GEAR), ...otherLights]),
    shapes: [...createCones(hull), { kind: "cone-up", ...OUTLYING_GEAR }],
  };
}

export const FISHING_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("trawling-under-50m-making-way", "26(b)", TRAWLER, showTrawlingWithWay),
  defineConfiguration("trawling-under-50m-stopped", "26(b)", TRAWLER, showTrawling),
  defineConfiguration(
    "trawling-50m-or-more-making-way",
    "26(b)",
    LARGE_TRAWLER,
    showTrawlingWithWay
  ),
  defineConfiguration("trawling-50m-or-more-stopped", "26(b)", LARGE_TRAWLER, showTrawling),
  defineConfiguration("trawling-at-anchor", "26(a)", TRAWLER, (hull) => ({
    ...showTrawling(hull),
    scenery: ["anchor-cable"],
  })),
  defineConfiguration("trawling-shooting-nets", "Annex II 2(a)(i)", TRAWLER, (hull) =>
    showTrawlingWithWay(hull, createLowerPair(hull, ["white", "white"]))
  ),
  defineConfiguration("trawling-hauling-nets", "Annex II 2(a)(ii)", TRAWLER, (hull) =>
    showTrawlingWithWay(hull, createLowerPair(hull, ["white", "red"]))
  ),
  defineConfiguration("trawling-net-fast", "Annex II 2(a)(iii)", TRAWLER, (hull) =>
    showTrawling(hull, createLowerPair(hull, ["red", "red"]))
  ),
  defineConfiguration("pair-trawling", "Annex II 2(b)", TRAWLER, (hull) => ({
    ...showTrawlingWithWay(hull),
    scenery: ["searchlight"],
  })),
  defineConfiguration("fishing-making-way", "26(c)", FISHING_BOAT, (hull) =>
    showFishing(hull, createSideAndSternLights(hull))
  ),
  defineConfiguration("fishing-stopped", "26(c)", FISHING_BOAT, showFishing),
  defineConfiguration("fishing-at-anchor", "26(a)", FISHING_BOAT, (hull) => ({
    ...showFishing(hull),
    scenery: ["anchor-cable"],
  })),
  defineConfiguration("fishing-outlying-gear-making-way", "26(c)(ii)", FISHING_BOAT, (hull) =>
    showOutlyingGear(hull, createSideAndSternLights(hull))
  ),
  defineConfiguration("purse-seining-making-way", "Annex II 3", FISHING_BOAT, (hull) =>
    showFishing(hull, [...createPurseSeineLights(hull), ...createSideAndSternLights(hull)])
  ),
  defineConfiguration("fishing-outlying-gear-stopped", "26(c)(ii)", FISHING_BOAT, showOutlyingGear),
  defineConfiguration("purse-seining-stopped", "Annex II 3", FISHING_BOAT, (hull) =>
    showFishing(hull, createPurseSeineLights(hull))
  ),
];
