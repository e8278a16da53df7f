/** Returns the activity's `{ title, description }` in the language, falling back by field. */
export function getLocalisedText(activity, language) {
  const translation =
    language === activity.originalLanguage ? null : activity.translations[language];
  return {
    title: translation?.title || activity.title,
    description: translation?.description || activity.description,
  };
}
