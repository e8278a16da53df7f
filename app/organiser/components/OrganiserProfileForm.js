import { ORGANISER_KINDS, organiserProfileSchema } from '@cercavila/functions/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import AppText from '../../common/components/AppText.js';
import Bunting from '../../common/components/Bunting.js';
import Button from '../../common/components/Button.js';
import DiscardChangesGuard from '../../common/components/DiscardChangesGuard.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import FormTextField from '../../common/components/FormTextField.js';
import FormUrlField from '../../common/components/FormUrlField.js';
import ScreenFooter from '../../common/components/ScreenFooter.js';
import { colors, spacing } from '../../common/theme.js';
import { typedUrlSchema } from '../../common/utils/typedUrlSchema.js';
import useErrorScroll from '../hooks/useErrorScroll.js';
import useSaveOrganiserProfile from '../hooks/useSaveOrganiserProfile.js';
import AnchoredScrollView from './AnchoredScrollView.js';
import FieldAnchor from './FieldAnchor.js';
import FormRadioChips from './FormRadioChips.js';
import SignInButton from './SignInButton.js';

const formSchema = organiserProfileSchema.extend({ website: typedUrlSchema });
const EMPTY_PROFILE = { name: '', kind: null, town: '' };
const KIND_ICONS = {
  association: 'people',
  council: 'flag',
  entity: 'business',
  business: 'storefront',
};

/** `profile` is null for a member who is not an organiser yet. */
export default function OrganiserProfileForm({ profile }) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const mutation = useSaveOrganiserProfile({ isNew: !profile });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...(profile ?? EMPTY_PROFILE), website: profile?.website ?? '' },
  });
  const { control, formState, handleSubmit, setFocus } = form;
  const { scrollToFirstError, ...scrollProps } = useErrorScroll(form);
  const handleSave = handleSubmit((values) => mutation.mutate(values), scrollToFirstError);

  return (
    <>
      <AnchoredScrollView {...scrollProps}>
        {!profile && (
          <View style={styles.intro}>
            <Bunting width={200} />
            <AppText color={colors.textBody} style={styles.introText}>
              {t('organiser.profile.intro')}
            </AppText>
          </View>
        )}
        <FieldAnchor name="name">
          <FormTextField
            control={control}
            name="name"
            label={t('organiser.profile.name')}
            hint={t('organiser.profile.nameHint')}
            autoCapitalize="words"
            textContentType="organizationName"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('town')}
          />
        </FieldAnchor>
        <FieldAnchor name="kind">
          <FormRadioChips
            control={control}
            name="kind"
            label={t('organiser.profile.kind')}
            options={ORGANISER_KINDS.map((kind) => ({
              value: kind,
              label: t(`organiser.profile.kinds.${kind}`),
              icon: KIND_ICONS[kind],
            }))}
          />
        </FieldAnchor>
        <FieldAnchor name="town">
          <FormTextField
            control={control}
            name="town"
            label={t('organiser.profile.town')}
            autoCorrect={false}
            textContentType="addressCity"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('website')}
          />
        </FieldAnchor>
        <FieldAnchor name="website">
          <FormUrlField
            control={control}
            name="website"
            label={t('organiser.profile.website')}
            returnKeyType="done"
          />
        </FieldAnchor>
      </AnchoredScrollView>
      <ScreenFooter>
        {mutation.error?.code !== 'unauthenticated' && <ErrorBanner error={mutation.error} />}
        {user ? (
          <Button label={t('common.save')} isLoading={mutation.isPending} onPress={handleSave} />
        ) : (
          <SignInButton />
        )}
      </ScreenFooter>
      <DiscardChangesGuard isActive={formState.isDirty && !mutation.isSuccess} />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm },
  introText: { textAlign: 'center' },
});
