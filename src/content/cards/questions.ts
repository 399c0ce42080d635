/** The question templates that several cards share. */
export const QUESTIONS = {
  lightName: "Which light is this?",
  heading: "Which way is she heading?",
  signal: "What do these {allRound} lights mean?",
  singleLightSignal: "What does this {allRound} light mean?",
  motion: "What do her lights say about her movement?",
  clearSide: "As you look at her, which side is clear to pass?",
  shape: "What does this {dayShape} mean?",
  shapes: "What do these {dayShapes} mean?",
  identity: "What vessel is this?",
  /** For a picture that a vessel outside the answer also shows. */
  possibility: "Which of these could she be?",
  /** For a stationary vessel whose lights match those of one that is seen from astern. */
  possibilityWithoutSidelight: "No sidelight shows from here. Which of these could she be?",
};
