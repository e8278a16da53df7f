import { useTranslation } from 'react-i18next';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import Button from '../../common/components/Button.js';

/** For an expired session: signs in and returns to the current screen. */
export default function SignInButton() {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  return <Button label={t('organiser.signIn')} onPress={() => runMemberAction({ type: 'none' })} />;
}
