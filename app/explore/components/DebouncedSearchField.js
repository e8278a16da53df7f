import { useEffect, useState } from 'react';

import SearchField from '../../common/components/SearchField.js';

const DEBOUNCE_DELAY_MS = 300;

/** Calls `onCommit(text)`, which must be stable, after a pause in typing or when it is cleared. */
export default function DebouncedSearchField({ value, onCommit, ...fieldProps }) {
  const [pendingText, setPendingText] = useState(null);

  useEffect(() => {
    if (pendingText === null) return;
    function commitText() {
      onCommit(pendingText);
      setPendingText((latestText) => (latestText === pendingText ? null : latestText));
    }
    const timer = setTimeout(commitText, pendingText === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingText, onCommit]);

  return <SearchField value={pendingText ?? value} onChangeText={setPendingText} {...fieldProps} />;
}
