import {
  ASA_VOCABULARY,
  IYT_VOCABULARY,
  US_SAILING_VOCABULARY,
  type VocabularyOverrides,
} from "./vocabulary";

export interface Association {
  /** Settings stores the association id and the level id, so neither changes. */
  id: string;
  name: string;
  shortName: string;
  initials: string;
  levels: readonly { id: string; name: string }[];
  vocabulary: VocabularyOverrides;
}

export const ASSOCIATIONS: readonly Association[] = [
  {
    id: "rya",
    name: "Royal Yachting Association",
    shortName: "RYA",
    initials: "RYA",
    levels: [
      { id: "day-skipper", name: "Day Skipper" },
      { id: "coastal-skipper", name: "Coastal Skipper" },
      { id: "yachtmaster-offshore", name: "Yachtmaster Offshore" },
    ],
    vocabulary: {},
  },
  {
    id: "iyt",
    name: "IYT Worldwide",
    shortName: "IYT",
    initials: "IYT",
    levels: [
      { id: "international-bareboat-skipper", name: "International Bareboat Skipper" },
      { id: "yachtmaster-coastal", name: "Yachtmaster Coastal" },
      { id: "yachtmaster-offshore", name: "Yachtmaster Offshore" },
    ],
    vocabulary: IYT_VOCABULARY,
  },
  {
    id: "us-sailing",
    name: "US Sailing",
    shortName: "US Sailing",
    initials: "USS",
    levels: [
      { id: "basic-cruising", name: "Basic Cruising" },
      { id: "bareboat-cruising", name: "Bareboat Cruising" },
    ],
    vocabulary: US_SAILING_VOCABULARY,
  },
  {
    id: "asa",
    name: "American Sailing",
    shortName: "ASA",
    initials: "ASA",
    levels: [
      { id: "103", name: "ASA 103" },
      { id: "104", name: "ASA 104" },
    ],
    vocabulary: ASA_VOCABULARY,
  },
];
