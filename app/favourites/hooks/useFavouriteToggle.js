import { getLocalisedText } from '@cercavila/functions/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import useServices from '../../common/hooks/useServices.js';
import useFavouriteEntry from './useFavouriteEntry.js';

/**
 * Returns `{ isFavourite, accessibleName, toggleFavourite }`. A change to another activity does not
 * render the caller. A visitor's toggleFavourite goes through sign-in.
 * @param {Function} [onRemove] Replaces favourites.remove.
 */
export default function useFavouriteToggle(activity, onRemove) {
  const { t, i18n } = useTranslation();
  const { favourites } = useServices();
  const runMemberAction = useMemberAction();
  const isFavourite = useFavouriteEntry(activity.id, Boolean);

  function toggleFavourite() {
    impactAsync(ImpactFeedbackStyle.Light);
    if (isFavourite) (onRemove ?? favourites.remove)(activity.id);
    else runMemberAction({ type: 'addFavourite', activity });
  }

  const { title } = getLocalisedText(activity, i18n.language);
  const accessibleName = t(isFavourite ? 'favourites.removeNamed' : 'favourites.addNamed', {
    title,
  });
  return { isFavourite, accessibleName, toggleFavourite };
}
