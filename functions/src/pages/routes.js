import { Router } from 'express';

import { getActivityRef } from '../activities/activityDocument.js';
import { serialiseActivity } from '../activities/serialiseActivity.js';
import { DEFAULT_LANGUAGE, LANGUAGES, uuidSchema } from '../domain/index.js';
import { ICON_PNG_BASE64 } from './brand.generated.js';
import { buildActivityPage, buildMissingActivityPage } from './buildActivityPage.js';
import { buildLegalPage } from './buildLegalPage.js';
import { renderLayout } from './renderLayout.js';
import { TEXTS } from './texts/index.js';

function getLanguage(request) {
  if (LANGUAGES.includes(request.query.lang)) return request.query.lang;
  return request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
}

function buildContentSecurityPolicy({ apiBaseUrl }) {
  return [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "style-src 'unsafe-inline'",
    `img-src ${apiBaseUrl}/`,
  ].join('; ');
}

async function findPublishedActivity(db, idText) {
  const { success, data: activityId } = uuidSchema.safeParse(idText);
  if (!success) return null;
  const activity = (await getActivityRef(db, activityId).get()).data();
  return activity?.status === 'published' ? activity : null;
}

/** Returns the router of the share page and the legal pages. */
export function createPageRouter(context) {
  const router = Router();

  function sendPage(request, response, buildPage) {
    const pageContext = { ...context, language: getLanguage(request) };
    response.vary('Accept-Language').set({
      // A takedown must show at once.
      'Cache-Control': 'no-cache',
      'Content-Security-Policy': buildContentSecurityPolicy(context),
      'X-Content-Type-Options': 'nosniff',
    });
    response.send(renderLayout(buildPage(pageContext), pageContext));
  }

  router.get('/activities/:id', async (request, response) => {
    const document = await findPublishedActivity(context.db, request.params.id);
    if (!document) return sendPage(request, response.status(404), buildMissingActivityPage);

    const activity = serialiseActivity(document, context.apiBaseUrl);
    sendPage(request, response, (pageContext) => buildActivityPage(activity, pageContext));
  });

  for (const pageName of Object.keys(TEXTS[DEFAULT_LANGUAGE].legalPages)) {
    router.get(`/${pageName}`, (request, response) =>
      sendPage(request, response, (pageContext) => buildLegalPage(pageName, pageContext)),
    );
  }

  router.get('/icon.png', (request, response) => {
    response.type('png').set('Cache-Control', 'public, max-age=86400');
    response.send(Buffer.from(ICON_PNG_BASE64, 'base64'));
  });
  return router;
}
