import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../common/components/Card.js';
import IconButton from '../../common/components/IconButton.js';
import { colors, spacing } from '../../common/theme.js';
import PhotoProgress from './PhotoProgress.js';

const FRAME_HEIGHT = 220;

/** Shows the whole photo over a blurred copy. `uri` is null while the first photo is converted. */
export default function PhotoPreview({ uri, step, onRemove }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(null);
  return (
    <Card style={styles.frame}>
      {uri && (
        <View style={[StyleSheet.absoluteFill, styles.photoLayer]}>
          <Image source={uri} blurRadius={30} style={[StyleSheet.absoluteFill, styles.backdrop]} />
          <Image
            accessible
            accessibilityLabel={t('organiser.photo.preview')}
            source={uri}
            contentFit="contain"
            style={
              aspectRatio
                ? [styles.photo, { aspectRatio, maxWidth: FRAME_HEIGHT * aspectRatio }]
                : StyleSheet.absoluteFill
            }
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </View>
      )}
      {step && <PhotoProgress step={step} />}
      {step !== 'converting' && (
        <IconButton
          icon="trash-outline"
          label={t('organiser.photo.remove')}
          style={styles.removeButton}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { height: FRAME_HEIGHT },
  photoLayer: { alignItems: 'center', justifyContent: 'center' },
  // The server flattens transparency onto white.
  photo: { width: '100%', backgroundColor: colors.text },
  backdrop: { opacity: 0.45 },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.scrim,
  },
});
