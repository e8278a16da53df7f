import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { composeArtwork } from '../artwork/composeArtwork.js';

/** Fills its parent with the illustration of an activity. `category` is null in some drafts. */
function CategoryArtwork({ activityId, category, isWide = false }) {
  const artwork = composeArtwork({ activityId, category: category ?? 'other', isWide });
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={artwork.viewBox}
      preserveAspectRatio="xMidYMax slice"
    >
      <G transform={artwork.transform}>
        {artwork.paths.map((pathProps, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...pathProps} />
        ))}
      </G>
    </Svg>
  );
}

export default memo(CategoryArtwork);
