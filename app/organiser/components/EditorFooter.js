import { useTranslation } from 'react-i18next';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import ScreenFooter from '../../common/components/ScreenFooter.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import EditorButtons from './EditorButtons.js';
import FooterNote from './FooterNote.js';
import SignInButton from './SignInButton.js';

export default function EditorFooter({ activity, actions, isConvertingPhoto }) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const isOnline = useIsOnline();

  if (!user) {
    return (
      <ScreenFooter>
        <FooterNote icon="lock-closed" message={t('organiser.editor.signedOut')} />
        <SignInButton />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {isOnline ? (
        <ErrorBanner error={actions.error} onRetry={isConvertingPhoto ? null : actions.retry} />
      ) : (
        <FooterNote icon="cloud-offline" message={t('organiser.editor.offline')} />
      )}
      <EditorButtons
        status={activity?.status}
        actions={actions}
        disabled={!isOnline || isConvertingPhoto}
      />
    </ScreenFooter>
  );
}
