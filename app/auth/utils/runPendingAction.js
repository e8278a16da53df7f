/**
 * @typedef {{ type: 'addFavourite', activity: object }
 *   | { type: 'navigate', routeName: string, params?: object }
 *   | { type: 'none' }} PendingAction A serialisable action that needs a member.
 */

/** @param {PendingAction} pendingAction */
export function runPendingAction(pendingAction, { favourites, navigation }) {
  switch (pendingAction.type) {
    case 'addFavourite':
      favourites.add(pendingAction.activity);
      break;
    case 'navigate':
      navigation.navigate(pendingAction.routeName, pendingAction.params);
      break;
    case 'none':
      break;
    default:
      throw new TypeError(`Unknown pendingAction.type ${pendingAction.type}`);
  }
}
