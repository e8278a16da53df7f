import { useState } from 'react';

import useIsOnline from '../../common/hooks/useIsOnline.js';

/**
 * Returns the `{ source, onError }` of an Image. `source` is the first of `urls` that has not failed
 * since the connection last changed, or undefined.
 */
export default function useImageSource(urls) {
  const isOnline = useIsOnline();
  // The state holds URLs and not a flag, because FlashList reuses it for another activity.
  const [failures, setFailures] = useState({ isOnline, urls: [] });
  if (failures.isOnline !== isOnline) setFailures({ isOnline, urls: [] });

  const source = urls.find((url) => url && !failures.urls.includes(url));
  const onError = () => setFailures({ isOnline, urls: [...failures.urls, source] });
  return { source, onError };
}
