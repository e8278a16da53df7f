import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../common/components/IconButton.js';
import { ZOOM_TOLERANCE } from '../utils/camera.js';
import { getMaxZoom, MIN_ZOOM } from '../utils/tileSet.js';
import { overlayStyles } from './overlayStyles.js';

/** Steps between integer zooms, at which the tiles are sharpest. */
export default function ZoomButtons({ viewport, onCameraChange }) {
  const { t } = useTranslation();
  const { lat, lng, zoom } = viewport;
  const stepZoom = (step) => onCameraChange({ lat, lng, zoom: Math.round(zoom + step) });
  return (
    <View style={overlayStyles.surface}>
      <IconButton
        icon="add"
        label={t('map.zoomIn')}
        disabled={zoom > getMaxZoom(viewport) - ZOOM_TOLERANCE}
        onPress={() => stepZoom(1)}
      />
      <IconButton
        icon="remove"
        label={t('map.zoomOut')}
        disabled={zoom < MIN_ZOOM + ZOOM_TOLERANCE}
        onPress={() => stepZoom(-1)}
      />
    </View>
  );
}
