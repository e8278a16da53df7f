import { View } from 'react-native';

import { categoryThemes } from '../../common/theme.js';

export default function CategoryArtwork({ category }) {
  return <View style={{ flex: 1, backgroundColor: categoryThemes[category ?? 'other'].shade }} />;
}
