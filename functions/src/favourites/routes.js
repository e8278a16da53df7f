export const createFavouriteRoutes = () => [];
