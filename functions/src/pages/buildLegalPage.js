import { html } from './html.js';
import { TEXTS } from './texts/index.js';

/** A string is a paragraph and an array is a list. */
function renderBlock(block) {
  if (!Array.isArray(block)) return html`<p>${block}</p>`;
  return html`<ul>
    ${block.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function buildLegalPage(pageName, { language, operator }) {
  const texts = TEXTS[language];
  const { title, sections } = texts.legalPages[pageName];
  const content = html`
    <h1>${title}</h1>
    <dl>
      <dt>${texts.operator}</dt>
      <dd>${operator.name}</dd>
      <dt>${texts.contact}</dt>
      <dd><a href="mailto:${operator.email}">${operator.email}</a></dd>
    </dl>
    ${sections.map(
      ({ heading, blocks }) =>
        html`<h2>${heading}</h2>
          ${blocks.map(renderBlock)}`,
    )}
  `;
  return { title, content };
}
