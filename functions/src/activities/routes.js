export const createActivityRoutes = () => [];
