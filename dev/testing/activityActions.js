import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from './userActions.js';

const CARD_HINT = 'Opens the activity';

export const getAddFavouriteLabel = (title) => `Save ${title} to favourites`;
export const getRemoveFavouriteLabel = (title) => `Remove ${title} from favourites`;

/** A card's accessible name is its title, then its date, town and price. */
function createCardNamePattern(title) {
  return new RegExp(`^${title.replace(/[^\w\s]/g, '\\$&')}, `);
}

export function findCard(title) {
  return screen.findByRole('button', { name: createCardNamePattern(title) });
}

export function queryCard(title) {
  return screen.queryByRole('button', { name: createCardNamePattern(title) });
}

/** Returns the accessible names of the visible cards. Once FlashList recycles, not in list order. */
export function getCardNames() {
  return screen.queryAllByHintText(CARD_HINT).map((card) => card.props.accessibilityLabel);
}

/** Presses the card with this title, and waits for its detail. */
export async function openActivity(title) {
  await fireEventAsync.press(await findCard(title));
  await screen.findByRole('heading', { name: title });
}

/** Presses the empty heart of a card or of the open detail. */
export function addFavourite(title) {
  return pressButton(getAddFavouriteLabel(title));
}

export function removeFavourite(title) {
  return pressButton(getRemoveFavouriteLabel(title));
}
