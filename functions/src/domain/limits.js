const KIB = 1024;
const MIB = 1024 * KIB;

/** Every limit of the product. docs/limits.md lists the same values. */
export const LIMITS = {
  displayNameLength: { min: 1, max: 60 },
  passwordLength: { min: 8, max: 128 },
  organiserNameLength: { min: 2, max: 80 },
  titleLength: { min: 3, max: 120 },
  descriptionLength: { max: 5000 },
  addressLength: { max: 300 },
  townLength: { max: 80 },
  urlLength: { max: 2000 },
  searchTextLength: { max: 200 },
  suggestionLength: { min: 10, max: 2000 },
  reportCommentLength: { max: 1000 },
  priceEur: { min: 0.01, max: 9999 },
  radiusKm: { min: 1, max: 100, default: 25 },
  pageSize: { max: 100, default: 20 },
  maxYearsAhead: 5,

  maxJsonBodyBytes: 128 * KIB,
  photoSidePx: { min: 400, max: 1600 },
  maxPhotoUploadBytes: 10 * MIB,
  maxPhotoUploadPixels: 25_000_000,
  maxStoredPhotoBytes: 900_000,
  maxThumbnailBytes: 40_000,

  maxActivitiesPerOrganiser: 20_000,
  maxPhotosPerOrganiser: 20_000,
  maxFavouritesPerMember: 2000,
  maxHiddenOrganisers: 200,
  maxSuggestionsPerDay: 5,
  maxReportsPerDay: 20,

  maxImportFileBytes: 100 * MIB,
  maxImportRows: 100_000,
};
