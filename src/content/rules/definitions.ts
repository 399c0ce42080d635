import type { Rule } from "./types";

export const DEFINITIONS_RULE: Rule = {
  id: "R3",
  citation: "3",
  title: "General definitions",
  introduction: "The terms that the rules on lights and shapes rely on.",
  paragraphs: [
    {
      label: "(a)",
      heading: "Vessel",
      text: "Any craft that is, or could be, used for transport on water. That takes in non-displacement craft, WIG craft and seaplanes.",
    },
    {
      label: "(b)",
      heading: "Power-driven vessel",
      text: "Any vessel that uses machinery for propulsion.",
      exampleIds: ["power-under-50m", "motor-sailing"],
    },
    {
      label: "(c)",
      heading: "{SailingVessel}",
      text: "Any vessel under sail, as long as her engine, if she has one, is not driving her.",
      exampleIds: ["sailing"],
    },
    {
      label: "(d)",
      heading: "Engaged in fishing",
      text: "Fishing with nets, lines, trawls or other gear that limits her {manoeuvrability}. Trolling lines, and other gear that leaves her free to {manoeuvre}, do not count.",
      exampleIds: ["trawling-under-50m-making-way", "fishing-making-way"],
    },
    {
      label: "(e)",
      heading: "Seaplane",
      text: "The term takes in any aircraft built to {manoeuvre} on the water.",
      exampleIds: ["seaplane"],
    },
    {
      label: "(f)",
      heading: "Not under command",
      text: "Something exceptional has left her unable to {manoeuvre} as the Rules require, so she cannot keep out of another vessel’s way.",
      exampleIds: ["not-under-command-making-way"],
    },
    {
      label: "(g)",
      heading: "Restricted in ability to {manoeuvre}",
      text: "Her work limits how she can {manoeuvre} under the Rules, so she cannot keep out of another vessel’s way. The term shall cover at least a vessel that is:",
      exampleIds: [
        "restricted-under-50m-making-way",
        "dredging-stopped-obstruction-port",
        "mine-clearance-under-50m",
        "restricted-towing-under-50m-short-tow",
      ],
      subparagraphs: [
        {
          label: "(i)",
          text: "Laying, servicing or lifting a navigation mark, a submarine cable or a pipeline.",
        },
        { label: "(ii)", text: "Dredging, surveying or working underwater." },
        {
          label: "(iii)",
          text: "Replenishing, or transferring people, provisions or cargo, while {underway}.",
        },
        { label: "(iv)", text: "Launching or recovering aircraft." },
        { label: "(v)", text: "Clearing mines." },
        {
          label: "(vi)",
          text: "Towing, where the job severely limits how far she and her tow can turn off their course.",
        },
      ],
    },
    {
      label: "(h)",
      heading: "Constrained by {draught}",
      text: "A power-driven vessel that can barely turn off her course, because of her {draught} compared with the depth and width of the navigable water.",
      exampleIds: ["constrained-by-draft-50m-or-more"],
    },
    {
      label: "(i)",
      heading: "{Underway}",
      text: "Neither at anchor, nor made fast to the shore, nor aground. She can be {underway} without making way.",
    },
    {
      label: "(j)",
      heading: "Length and breadth",
      text: "Length is length overall. Breadth is measured where she is widest.",
    },
    {
      label: "(k)",
      heading: "In sight",
      text: "Two vessels shall count as in sight only if one can be seen from the other by eye.",
    },
    {
      label: "(l)",
      heading: "Restricted visibility",
      text: "Visibility cut by fog, mist, falling snow, heavy rainstorms, sandstorms or anything similar.",
    },
    {
      label: "(m)",
      heading: "WIG craft",
      text: "A wing-in-ground craft has several modes of travel. In the main one she flies just above the water on surface effect.",
      exampleIds: ["wig-craft"],
    },
  ],
};
