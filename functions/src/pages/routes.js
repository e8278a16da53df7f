export const createPageRouter = () => (request, response, next) => next();
