import { StyleSheet } from 'react-native';

import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import { spacing } from '../common/theme.js';
import AuthFooter from './components/AuthFooter.js';
import AuthHeading from './components/AuthHeading.js';
import AuthNotices from './components/AuthNotices.js';
import EmailForm from './components/EmailForm.js';
import ProviderButtons from './components/ProviderButtons.js';
import useHardwareBack from '../common/hooks/useHardwareBack.js';
import useReturnAfterSignIn from './hooks/useReturnAfterSignIn.js';
import useSignInFlow from './hooks/useSignInFlow.js';

/** Open it through useMemberAction. It runs `route.params.pendingAction` once the user is in. */
export default function SignInScreen({ route }) {
  const { pendingAction } = route.params;
  const flow = useSignInFlow();
  const { mode, pendingMethod, failure, changeMode } = flow;
  const isSignIn = mode === 'signIn';
  const handleBack = isSignIn ? undefined : () => changeMode('signIn');
  useHardwareBack(handleBack);
  useReturnAfterSignIn(pendingAction);

  return (
    <Screen exitButton={isSignIn ? 'close' : 'back'} onExit={handleBack}>
      {/* Each mode gets new inputs, which password managers need to tell the forms apart. */}
      <ScreenScrollView key={mode} contentContainerStyle={styles.content}>
        <AuthHeading mode={mode} pendingAction={pendingAction} />
        {isSignIn && <AuthNotices resetEmail={flow.resetEmail} pendingLink={flow.pendingLink} />}
        {isSignIn && (
          <ProviderButtons
            pendingMethod={pendingMethod}
            failure={failure}
            onPress={flow.continueWithProvider}
          />
        )}
        <EmailForm
          mode={mode}
          form={flow.form}
          pendingMethod={pendingMethod}
          failure={failure}
          onSubmit={flow.submitForm}
          onForgotPassword={() => changeMode('reset')}
        />
        {mode !== 'reset' && <AuthFooter mode={mode} onModeChange={changeMode} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: 0 },
});
