/** Inverts `{ value: 'synonym, synonym' }` into a Map from each synonym to its value. */
export function createSynonymMap(synonymsByValue) {
  return new Map(
    Object.entries(synonymsByValue).flatMap(([value, synonyms]) =>
      synonyms.split(',').map((synonym) => [synonym.trim(), value]),
    ),
  );
}
