import { SETTINGS } from '@cercavila/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import Field from '../../common/components/Field.js';
import Section from '../../common/components/Section.js';
import MiniMap from '../../map/components/MiniMap.js';
import EditorTextField from './EditorTextField.js';
import FieldAnchor from './FieldAnchor.js';
import FormRadioChips from './FormRadioChips.js';
import SelectButton from './SelectButton.js';

const SETTING_ICONS = { outdoor: 'sunny', indoor: 'home' };

export default function LocationSection({ editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = editor.form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const { error } = useController({ control, name: 'lat' }).fieldState;
  const hasLocation = lat !== null && lng !== null;
  const openPicker = () => navigation.navigate('ActivityLocation');

  return (
    <Section title={t('organiser.editor.sections.location')}>
      <FieldAnchor name="lat">
        <Field errorKey={error?.message}>
          {hasLocation ? (
            <>
              <MiniMap
                coordinates={{ lat, lng }}
                label={t('organiser.location.map')}
                icon="pencil"
                onPress={openPicker}
              />
              <Button
                label={t('organiser.location.change')}
                icon="location-outline"
                variant="secondary"
                onPress={openPicker}
              />
            </>
          ) : (
            <SelectButton
              aria-label={t('organiser.location.choose')}
              icon="location-outline"
              placeholder={t('organiser.location.choose')}
              isInvalid={Boolean(error)}
              onPress={openPicker}
            />
          )}
        </Field>
      </FieldAnchor>
      {hasLocation && (
        <>
          <EditorTextField control={control} name="addressText" autoCorrect={false} />
          <EditorTextField control={control} name="town" autoCorrect={false} />
        </>
      )}
      <FormRadioChips
        control={control}
        name="setting"
        label={t('organiser.fields.setting')}
        options={SETTINGS.map((setting) => ({
          value: setting,
          label: t(`common.settings.${setting}`),
          icon: SETTING_ICONS[setting],
        }))}
      />
    </Section>
  );
}
