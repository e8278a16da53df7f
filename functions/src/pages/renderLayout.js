import { LANGUAGES } from '../domain/index.js';
import { html } from './html.js';
import { STYLESHEET } from './stylesheet.js';
import { TEXTS } from './texts/index.js';

/** Returns the HTML document around a page's `{ title, head, content }`. */
export function renderLayout({ title, head, content }, { language, apiBaseUrl }) {
  const legalLinks = Object.entries(TEXTS[language].legalPages).map(
    ([pageName, page]) =>
      html`<a href="${apiBaseUrl}/${pageName}?lang=${language}">${page.title}</a>`,
  );
  const languageLinks = LANGUAGES.map(
    (code) =>
      html`<a href="?lang=${code}" lang="${code}" aria-current="${String(code === language)}"
        >${TEXTS[code].languageName}</a
      >`,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Cercavila</title>
        <link rel="icon" href="${apiBaseUrl}/icon.png" />
        ${head}
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header><img src="${apiBaseUrl}/icon.png" alt="" width="44" height="44" />Cercavila</header>
        <main>${content}</main>
        <footer>
          <nav>${legalLinks}</nav>
          <nav>${languageLinks}</nav>
        </footer>
      </body>
    </html>`.source;
}
