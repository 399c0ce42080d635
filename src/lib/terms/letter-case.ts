const FIRST_LETTER_PATTERN = /^\{?[a-z]/;

/** Capitalizes `text`, which may be a template that starts with a term placeholder. */
export function capitalizeText(text: string): string {
  return text.replace(FIRST_LETTER_PATTERN, (letter) => letter.toUpperCase());
}

export function uncapitalizeText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
