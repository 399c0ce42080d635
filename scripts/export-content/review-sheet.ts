import { LAYER_NAMES, LAYERS } from "@/content/layers";
import type { Layer } from "@/content/types";
import { formatText } from "@/lib/terms/format-text";
import { DEFAULT_TERM_SET } from "@/lib/terms/term-sets";
import type { ReviewEntry } from "./review-entry";
import type { Review } from "./sign-offs";

export interface SheetEntry extends ReviewEntry {
  png: Uint8Array;
}

const STYLES = `
@page { margin: 14mm; }
body { max-width: 190mm; margin: 0 auto; padding: 16px; font: 10pt/1.35 system-ui, sans-serif; color: #0b1324; }
h2 { margin: 24px 0 6px; break-after: avoid; }
h3, p, ul, figure { margin: 0 0 4px; }
h3 { font-size: 11pt; }
ul { padding: 0; list-style: none; }
article { display: grid; grid-template-columns: 56mm 1fr; gap: 5mm; padding: 3mm 0; border-top: 1px solid #c4cedd; break-inside: avoid; }
img { display: block; width: 100%; }
figcaption, .detail { font-size: 8pt; color: #4a5872; }
.answer { font-weight: 600; }
.sign-off { margin-top: 6px; padding: 4px 8px; border: 1px solid #0b1324; font-size: 9pt; }
.signature { margin: 16px 0; }
@media print { body { padding: 0; } details { display: none; } }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatReview(review: Review): string {
  if (review.status === "reviewed") {
    const { reviewer, qualification, date } = review.signOff;
    return `Signed off by ${reviewer} (${qualification}) on ${date}`;
  }
  return review.status === "changed" ? "Not reviewed: changed since its sign-off" : "Not reviewed";
}

function renderEntry(entry: SheetEntry): string {
  const distractors = entry.distractors.map((text) => `<li>✗ ${escapeHtml(text)}</li>`).join("");
  const couldAlsoBe =
    entry.couldAlsoBe.length > 0
      ? `<p>Could also be: ${escapeHtml(entry.couldAlsoBe.join("; "))}</p>`
      : "";
  return `<article id="${escapeHtml(entry.id)}">
<figure>
<img alt="The artwork of ${escapeHtml(entry.id)}" src="data:image/png;base64,${Buffer.from(entry.png).toString("base64")}">
<figcaption>${escapeHtml(entry.caption)}</figcaption>
</figure>
<div>
<p class="detail">${escapeHtml(entry.heading)} · ${escapeHtml(entry.id)} · <code>${escapeHtml(entry.hash)}</code></p>
<h3>${escapeHtml(entry.question)}</h3>
<ul><li class="answer">✓ ${escapeHtml(entry.answer)}</li>${distractors}</ul>
<p>${escapeHtml(entry.explanation)}</p>
${couldAlsoBe}
<p class="detail"><b>${escapeHtml(entry.citation)}.</b> ${escapeHtml(entry.paragraphText)}</p>
<p class="sign-off">☐ Approved &emsp; ☐ Needs a change &emsp; Initials: ________ &emsp; ${escapeHtml(formatReview(entry.review))}</p>
</div>
</article>`;
}

function renderLayer(layer: Layer, entries: readonly SheetEntry[]): string {
  const layerEntries = entries.filter((entry) => entry.layer === layer);
  const name = formatText(DEFAULT_TERM_SET, LAYER_NAMES[layer]);
  return `<h2>Layer ${layer}: ${escapeHtml(name)} (${layerEntries.length} cards)</h2>
${layerEntries.map(renderEntry).join("\n")}`;
}

/** An entry for sign-offs.json that lists every card still to be signed off. */
function formatSignOffTemplate(pendingEntries: readonly SheetEntry[]): string {
  const hashesByCardId = Object.fromEntries(pendingEntries.map(({ id, hash }) => [id, hash]));
  return JSON.stringify({ reviewer: "", qualification: "", date: "", hashesByCardId }, null, 2);
}

/** Returns one self-contained HTML page. */
export function renderReviewSheet(entries: readonly SheetEntry[]): string {
  const pendingEntries = entries.filter(({ review }) => review.status !== "reviewed");
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Masthead: card review sheet</title>
<style>${STYLES}</style>
</head>
<body>
<h1>Masthead: card review sheet</h1>
<p><b>${entries.length - pendingEntries.length} of ${entries.length} cards have an instructor’s sign-off.</b></p>
<p>Please check each card against the International Rules: the picture is right, the ticked answer is true of it, the other three are not, and the explanation is what you would teach.</p>
<p>The app shuffles the options and picks a new angle within the range under the picture. A light with rays is flashing. The paragraphs are the app’s study wording, not the legal text.</p>
<p class="signature">Name: ______________________ &emsp; Qualification: ______________________ &emsp; Date: ____________</p>
${LAYERS.map((layer) => renderLayer(layer, entries)).join("\n")}
<details>
<summary>Sign-off entry, for the developer who records this review</summary>
<pre>${escapeHtml(formatSignOffTemplate(pendingEntries))}</pre>
</details>
</body>
</html>
`;
}
