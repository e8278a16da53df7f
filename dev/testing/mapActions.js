import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressButton } from './userActions.js';

/** Types in the search box of the open LocationPicker, whatever its label. */
export async function searchPlace(searchText) {
  await screen.findByText('Use this point', { includeHiddenElements: true });
  await fireEventAsync.changeText(screen.getAllByRole('searchbox').at(-1), searchText);
}

export async function chooseFirstSuggestion(searchText) {
  await searchPlace(searchText);
  const [suggestion] = await within(screen.getByLabelText('Suggested places')).findAllByRole(
    'button',
  );
  await fireEventAsync.press(suggestion);
}

export async function pickPlace(searchText) {
  await chooseFirstSuggestion(searchText);
  await pressButton('Use this point');
}

/** Returns the `viewport` and `circle` of the visible map. */
export function getMapProps() {
  return screen.getByTestId('map').props;
}

export async function pressMap(coordinates) {
  await fireEventAsync(await screen.findByTestId('map'), 'mapPress', coordinates);
}

/** Ends a pan or pinch at these values of `{ lat, lng, zoom }`. */
export async function moveMap(camera) {
  const map = await screen.findByTestId('map');
  await fireEventAsync(map, 'cameraChange', { ...map.props.viewport, ...camera });
}

export async function dragPin(coordinates) {
  await fireEventAsync(await screen.findByLabelText('Chosen point'), 'dragEnd', coordinates);
}
