import { emptyBodySchema, favouriteSchema } from '../domain/index.js';
import { addFavourite, removeFavourite } from './changeFavourite.js';
import { listFavourites } from './listFavourites.js';

export function createFavouriteRoutes(context) {
  return [
    {
      name: 'listFavourites',
      access: 'member',
      schema: emptyBodySchema,
      handle: ({ caller }) => listFavourites(context, caller),
    },
    {
      name: 'addFavourite',
      access: 'member',
      schema: favouriteSchema,
      handle: ({ caller, body }) => addFavourite(context, caller, body),
    },
    {
      name: 'removeFavourite',
      access: 'member',
      schema: favouriteSchema,
      handle: ({ caller, body }) => removeFavourite(context, caller, body),
    },
  ];
}
