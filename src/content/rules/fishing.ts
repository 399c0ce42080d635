import type { Rule } from "./types";

export const FISHING_RULE: Rule = {
  id: "R26",
  citation: "26",
  title: "Fishing vessels",
  paragraphs: [
    {
      label: "(a)",
      heading: "Only these signals",
      text: "While fishing, {underway} or at anchor, she shall show no lights or shapes except those in this rule.",
    },
    {
      label: "(b)",
      heading: "Trawling",
      text: "Trawling is dragging a dredge net or other fishing gear through the water. A trawler at work shall show:",
      subparagraphs: [
        {
          label: "(i)",
          text: "Two {allRound} lights, green above white. By day, two cones, one above the other, point to point.",
        },
        {
          label: "(ii)",
          text: "A masthead light further aft and higher than the green. Under {50 m} she may show it, but does not have to.",
        },
        { label: "(iii)", text: "When making way, sidelights and a {sternlight} as well." },
      ],
    },
    {
      label: "(c)",
      heading: "Other fishing",
      text: "A vessel fishing by any other method shall show:",
      subparagraphs: [
        {
          label: "(i)",
          text: "Two {allRound} lights, red above white. By day, two cones, one above the other, point to point.",
        },
        {
          label: "(ii)",
          text: "If her gear reaches out more than {150 m} horizontally, an {allRound} white placed in the direction of the gear. By day, a cone there, point up.",
        },
        { label: "(iii)", text: "When making way, sidelights and a {sternlight} as well." },
      ],
    },
    {
      label: "(d)",
      heading: "Fishing close together",
      text: "The extra signals in Annex II are for a vessel fishing close to others that are fishing.",
      exampleIds: [
        "trawling-shooting-nets",
        "trawling-hauling-nets",
        "trawling-net-fast",
        "purse-seining-making-way",
      ],
    },
    {
      label: "(e)",
      heading: "When not fishing",
      text: "She shall not show the signals in this rule, only the usual ones for a vessel of her length.",
    },
  ],
};

export const FISHING_ANNEX: Rule = {
  id: "AII",
  citation: "Annex II",
  title: "Extra signals for vessels fishing close together",
  paragraphs: [
    {
      label: "1",
      heading: "General",
      text: "When shown under Rule 26(d), these lights shall be where they are easiest to see, at least {0.9 m} apart, and below the lights in Rule 26(b)(i) and (c)(i). They shall be visible from every direction for at least 1 mile, but not as far as her other fishing lights.",
    },
    {
      label: "2(a)",
      heading: "Trawlers",
      text: "While trawling with either bottom or midwater gear, a vessel of {20 m} or more shall show two lights, one above the other:",
      subparagraphs: [
        { label: "(i)", text: "Shooting nets: white over white." },
        { label: "(ii)", text: "Hauling nets: white over red." },
        { label: "(iii)", text: "Net fast on an obstruction: red over red." },
      ],
    },
    {
      label: "2(b)",
      heading: "Pair trawlers",
      text: "Each vessel of {20 m} or more in a pair shall show:",
      subparagraphs: [
        { label: "(i)", text: "At night, a searchlight aimed forward and toward her partner." },
        {
          label: "(ii)",
          text: "The lights in 2(a) while they shoot or haul, or when their nets are fast on an obstruction.",
        },
      ],
    },
    {
      label: "2(c)",
      heading: "Smaller trawlers",
      text: "Under {20 m}, a trawler with either kind of gear, or a pair trawler, may show whichever lights in 2(a) or 2(b) apply.",
    },
    {
      label: "3",
      heading: "Purse seiners",
      text: "A purse seiner may show two yellow lights, one above the other. They shall flash in turn every second, each lit for as long as it is dark. She may show them only while her gear hampers her.",
    },
  ],
};
