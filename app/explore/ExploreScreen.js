import Screen from '../common/components/Screen.js';
import ExploreContent from './components/ExploreContent.js';
import useIsSearchRestored from './hooks/useIsSearchRestored.js';
import useOriginTracking from './hooks/useOriginTracking.js';

export default function ExploreScreen() {
  const isSearchRestored = useIsSearchRestored();
  useOriginTracking();
  return <Screen>{isSearchRestored && <ExploreContent />}</Screen>;
}
