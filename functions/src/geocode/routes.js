export const createGeocodeRoutes = () => [];
