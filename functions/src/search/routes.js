export const createSearchRoutes = () => [];
