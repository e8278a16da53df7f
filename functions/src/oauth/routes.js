export const createOauthRoutes = () => [];
export const createOauthCallbackRouter = () => (request, response, next) => next();
