/**
 * The default (RYA) vocabulary. A template refers to an entry as {draught}, or as {Draught} for
 * an initial capital, and to a length as {50 m} or {50 metres}.
 */
export const DEFAULT_VOCABULARY = {
  allRound: "all-round",
  centreline: "centreline",
  colour: "colour",
  colours: "colours",
  dayShape: "day shape",
  dayShapes: "day shapes",
  draught: "draught",
  lengthFormat: "<length>",
  manoeuvrability: "manoeuvrability",
  manoeuvre: "manoeuvre",
  metre: "metre",
  metres: "metres",
  motoringCone: "motoring cone",
  motorSailing: "motor sailing",
  rulesName: "IRPCS",
  sailingVessel: "sailing vessel",
  sternlight: "sternlight",
  torch: "torch",
  tricolour: "tricolour",
  underway: "under way",
};

export type VocabularyOverrides = Partial<typeof DEFAULT_VOCABULARY>;

export const IYT_VOCABULARY: VocabularyOverrides = {
  dayShape: "shape",
  dayShapes: "shapes",
  metre: "meter",
  metres: "meters",
  motoringCone: "conical shape",
  motorSailing: "under sail and power",
  rulesName: "Collision Regulations",
  tricolour: "combined lantern",
  underway: "underway",
};

const AMERICAN_VOCABULARY: VocabularyOverrides = {
  centreline: "centerline",
  colour: "color",
  colours: "colors",
  draught: "draft",
  lengthFormat: "<length> (<feet> ft)",
  manoeuvrability: "maneuverability",
  manoeuvre: "maneuver",
  metre: "meter",
  metres: "meters",
  motoringCone: "cone",
  motorSailing: "motorsailing",
  sailingVessel: "sailboat",
  torch: "flashlight",
  tricolour: "tricolor",
  underway: "underway",
};

export const US_SAILING_VOCABULARY: VocabularyOverrides = {
  ...AMERICAN_VOCABULARY,
  rulesName: "Rules of the Road",
};

export const ASA_VOCABULARY: VocabularyOverrides = {
  ...AMERICAN_VOCABULARY,
  allRound: "all-around",
  rulesName: "Navigation Rules",
  sternlight: "stern light",
};
