import IconButton from '../../common/components/IconButton.js';
import { colors } from '../../common/theme.js';
import useFavouriteToggle from '../hooks/useFavouriteToggle.js';

export default function FavouriteIconButton({ activity, style, onRemove }) {
  const { isFavourite, accessibleName, toggleFavourite } = useFavouriteToggle(activity, onRemove);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? colors.pin : colors.muted}
      label={accessibleName}
      style={style}
      onPress={toggleFavourite}
    />
  );
}
