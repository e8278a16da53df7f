function serialiseOrganiserProfile({ name, kind, town, website }) {
  return { name, kind, town, website };
}

/** Returns a user document and its optional organiser profile as responses carry them. */
export function serialiseUser(user, profile) {
  const { id, email, displayName, language, isOrganiser, createdAt } = user;
  const organiserProfile = profile ? serialiseOrganiserProfile(profile) : null;
  return { id, email, displayName, language, isOrganiser, createdAt, organiserProfile };
}
