import { readFileSync } from 'node:fs';
import { renderHtml } from '../../html.js';

export const readPageFile = (name) => readFileSync(new URL(name, import.meta.url), 'utf8');

const STYLES = readPageFile('page.css');

/** `title` is text. `bodyHtml` is markup and must already be escaped. */
export function renderPage(title, bodyHtml) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderHtml`<title>${title} · Changeover</title>`}
<style>${STYLES}</style>
</head>
<body>
<main>
<p class="brand">Changeover</p>
${renderHtml`<h1>${title}</h1>`}
${bodyHtml}
</main>
<footer><a href="/terms">Terms</a> · <a href="/privacy">Privacy</a></footer>
</body>
</html>`;
}
