export const createModerationRoutes = () => [];
