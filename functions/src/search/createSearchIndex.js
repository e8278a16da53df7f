export const createSearchIndex = () => [];
