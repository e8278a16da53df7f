export const createSuggestionRoutes = () => [];
