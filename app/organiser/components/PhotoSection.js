import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Bunting from '../../common/components/Bunting.js';
import Button from '../../common/components/Button.js';
import Card from '../../common/components/Card.js';
import { spacing } from '../../common/theme.js';
import ButtonRow from './ButtonRow.js';
import PhotoErrorBanner from './PhotoErrorBanner.js';
import PhotoPreview from './PhotoPreview.js';

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' };

/** @param {{ photo: object }} props `photo` is the result of useEditorPhoto. */
export default function PhotoSection({ photo }) {
  const { t } = useTranslation();
  const { uri, step } = photo;
  const controls = (
    <View style={styles.section}>
      <PhotoErrorBanner
        pickError={photo.pickError}
        uploadError={photo.uploadError}
        onRetry={photo.retryUpload}
      />
      <ButtonRow>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            label={t(`organiser.photo.${source}`)}
            icon={icon}
            variant="secondary"
            disabled={step === 'converting'}
            onPress={() => photo.pickPhoto(source)}
          />
        ))}
      </ButtonRow>
    </View>
  );

  return (
    <View style={styles.section}>
      {uri || step ? (
        <>
          <PhotoPreview uri={uri} step={step} onRemove={photo.removePhoto} />
          {controls}
        </>
      ) : (
        <Card style={styles.placeholder}>
          <Bunting width={160} />
          <AppText variant="cardTitle" style={styles.prompt}>
            {t('organiser.photo.add')}
          </AppText>
          {controls}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignSelf: 'stretch', gap: spacing.sm },
  placeholder: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  prompt: { marginBottom: spacing.sm, textAlign: 'center' },
});
