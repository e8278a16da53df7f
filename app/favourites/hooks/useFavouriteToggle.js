import { getLocalisedText } from '@cercavila/functions/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import useSessionUser from '../../auth/hooks/useSessionUser.js';
import useServices from '../../common/hooks/useServices.js';

/**
 * Returns `{ isFavourite, accessibleName, toggleFavourite }`. A change to another activity does not
 * render the caller. A visitor's toggleFavourite goes through sign-in.
 * @param {Function} [onRemove] Replaces favourites.remove.
 */
export default function useFavouriteToggle(activity, onRemove) {
  const { t, i18n } = useTranslation();
  const { favourites } = useServices();
  const runMemberAction = useMemberAction();
  const user = useSessionUser();
  const isFavourite = useStore(
    favourites.cacheStore,
    ({ userId, entriesById }) => userId === user?.id && activity.id in entriesById,
  );

  function addFavourite() {
    // A poster often carries the programme, so a favourite needs it offline too.
    if (activity.photo) Image.prefetch(activity.photo.url, 'disk');
    runMemberAction({ type: 'addFavourite', activity });
  }

  function toggleFavourite() {
    impactAsync(ImpactFeedbackStyle.Light);
    if (isFavourite) (onRemove ?? favourites.remove)(activity.id);
    else addFavourite();
  }

  const { title } = getLocalisedText(activity, i18n.language);
  const accessibleName = t(isFavourite ? 'favourites.removeNamed' : 'favourites.addNamed', {
    title,
  });
  return { isFavourite, accessibleName, toggleFavourite };
}
