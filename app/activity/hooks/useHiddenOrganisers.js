import { LIMITS } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';

/** Returns the hidden `organisers`, and actions on an `{ id, name }` that confirm with a toast. */
export default function useHiddenOrganisers() {
  const { t } = useTranslation();
  const { hiddenOrganisers } = useServices();
  const organisers = useStore(hiddenOrganisers.store, (state) => state.organisers);

  function showUndoToast(message, onUndo) {
    showToast(message, { action: { label: t('common.undo'), onPress: onUndo } });
  }

  function hideOrganiser({ id, name }) {
    if (hiddenOrganisers.hideOrganiser({ id, name })) {
      showUndoToast(t('activity.hiddenOrganisers.hidden', { name }), () =>
        hiddenOrganisers.showOrganiser(id),
      );
    } else {
      const max = LIMITS.maxHiddenOrganisers;
      showToast(t('activity.hiddenOrganisers.limit', { max }), { tone: 'danger' });
    }
  }

  function showOrganiser({ id, name }) {
    hiddenOrganisers.showOrganiser(id);
    showUndoToast(t('activity.hiddenOrganisers.shown', { name }), () =>
      hiddenOrganisers.hideOrganiser({ id, name }),
    );
  }

  return { organisers, hideOrganiser, showOrganiser };
}
