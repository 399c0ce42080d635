const FIRST_LETTER_PATTERN = /^\{?[a-z]/;

/** Formats a count of a noun whose plural adds "s": "1 light", "2 lights". */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

/** Capitalizes text, or a template that starts with a term placeholder. */
export const capitalizeText = (text: string): string =>
  text.replace(FIRST_LETTER_PATTERN, (letter) => letter.toUpperCase());
