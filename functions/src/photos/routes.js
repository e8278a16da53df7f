export const createPhotoRoutes = () => [];
export const createPhotoFileRouter = () => (request, response, next) => next();
