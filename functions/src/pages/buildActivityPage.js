import { APP_SCHEME, getLocalisedText, getMadridDay, isPast } from '../domain/index.js';
import { describeActivity } from './describeActivity.js';
import { html } from './html.js';
import { TEXTS } from './texts/index.js';

function renderOpenGraphTags(properties) {
  return Object.entries(properties).map(
    ([name, value]) => html`<meta property="og:${name}" content="${value}" />`,
  );
}

function renderAppLinks(appPath, label, { language, storeUrls }) {
  const storeLinks = Object.entries(storeUrls)
    .filter(([, url]) => url)
    .map(([storeName, url], index) => html`${index > 0 && ' · '}<a href="${url}">${storeName}</a>`);

  return html`
    <a class="button" href="${APP_SCHEME}://${appPath}">${label}</a>
    ${storeLinks.length > 0 && html`<p class="note centred">${TEXTS[language].getApp} ${storeLinks}</p>`}
  `;
}

/** Returns the share page of a published activity, as serialiseActivity returns it. */
export function buildActivityPage(activity, pageContext) {
  const { language, apiBaseUrl, clock } = pageContext;
  const { id, photo, sourceUrl, attribution } = activity;
  const texts = TEXTS[language];
  const { title, description } = getLocalisedText(activity, language);
  const facts = describeActivity(activity, { language, today: getMadridDay(clock.now()) });

  const head = renderOpenGraphTags({
    type: 'website',
    site_name: 'Cercavila',
    locale: texts.locale.replace('-', '_'),
    url: `${apiBaseUrl}/activities/${id}`,
    title,
    description: [facts.schedule, activity.town, facts.price].join(' · '),
    image: photo ? photo.url : `${apiBaseUrl}/icon.png`,
  });
  const content = html`
    ${photo && html`<img class="photo" src="${photo.url}" alt="" width="${photo.width}" height="${photo.height}" />`}
    <h1>${title}</h1>
    ${isPast(activity, clock.now()) && html`<p class="notice">${texts.hasEnded}</p>`}
    <dl>
      ${Object.entries(facts).map(
        ([name, text]) =>
          html`<dt>${texts.factLabels[name]}</dt>
            <dd>${text}</dd>`,
      )}
    </dl>
    ${renderAppLinks(`activities/${id}`, texts.openActivity, pageContext)}
    <p class="description">${description}</p>
    ${sourceUrl && html`<p><a href="${sourceUrl}" rel="nofollow ugc">${texts.originalPage}</a></p>`}
    ${attribution && html`<p class="note">${texts.source}: ${attribution}</p>`}
  `;
  return { title, head, content };
}

export function buildMissingActivityPage(pageContext) {
  const { title, message, openApp } = TEXTS[pageContext.language].missingActivity;
  const content = html`
    <img
      class="illustration"
      src="${pageContext.apiBaseUrl}/icon.png"
      alt=""
      width="160"
      height="160"
    />
    <h1 class="centred">${title}</h1>
    <p class="centred">${message}</p>
    ${renderAppLinks('', openApp, pageContext)}
  `;
  return { title, content };
}
