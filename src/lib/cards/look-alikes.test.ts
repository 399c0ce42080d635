import { CARDS, getCard } from "@/content/cards";
import { getLookAlikeNames } from "./look-alikes";
import { getCardThumbnailScene } from "./scenes";

function getNames(cardId) {
  return getLookAlikeNames(getCard(cardId), getCardThumbnailScene(getCard(cardId)));
}

it("names a different vessel with the same lights", () => {
  expect(getNames("nuc-making-way-astern")).toEqual(["Vessel aground"]);
});

it("says when the look-alike must be seen from astern", () => {
  expect(getNames("aground-small-starboard")).toEqual([
    "Vessel not under command seen from astern",
  ]);
});

it("says when the look-alike is the same vessel at anchor", () => {
  expect(getNames("pilot-underway-astern")).toEqual(["Pilot vessel at anchor"]);
});

it("says when the look-alike must be stopped", () => {
  expect(getNames("fishing-making-way-astern")).toEqual([
    "Vessel fishing with gear out over {150 m}, stopped",
  ]);
});

it("says when the look-alike needs a second masthead light", () => {
  expect(getNames("long-tow-small-ahead")).toEqual([
    "Larger tug with a tow up to {200 m}",
    "Larger tug pushing or towing alongside",
  ]);
});

it("lists the many vessels that show one white light from astern as one", () => {
  expect(getNames("anchored-small-port")).toContain("Almost any vessel seen from astern");
});

it("lists the variants of one vessel under one name", () => {
  expect(getNames("short-tow-small-port")).toEqual(["Tug pushing or towing alongside"]);
});

it("leaves out the vessels that the answer names", () => {
  expect(getNames("trawling-stopped-starboard")).toEqual([]);
});

it("leaves out the vessels that the question rules out", () => {
  expect(getNames("short-tow-signal")).toEqual([]);
});

it("names nothing when the answer is not a vessel", () => {
  expect(getNames("heading-green-only")).toEqual([]);
});

it("names at most four vessels", () => {
  expect(Math.max(...CARDS.map(({ id }) => getNames(id).length))).toBe(4);
});
