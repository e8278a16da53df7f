import { useQuery } from '@tanstack/react-query';

import { extractTiles } from '../services/extractTiles.js';
import { getTileFileName } from '../utils/tileSet.js';

// The system can clear the cache while the app is in the background.
const RECHECK_INTERVAL_MS = 10 * 60 * 1000;
const FILE_NAME_TEMPLATE = getTileFileName({ zoom: '{z}', x: '{x}', y: '{y}' });

async function loadTiles({ client, queryKey }) {
  const directoryUri = await extractTiles((progress) =>
    client.setQueryData(queryKey, { progress }),
  );
  return { urlTemplate: `${directoryUri}${FILE_NAME_TEMPLATE}` };
}

/**
 * Returns `urlTemplate` once the tiles are on disk, and until then `progress` or `error`. All maps
 * share one extraction.
 */
export default function useTiles() {
  const { data, error, refetch } = useQuery({
    queryKey: ['mapTiles'],
    queryFn: loadTiles,
    staleTime: ({ state }) => (state.data?.urlTemplate ? RECHECK_INTERVAL_MS : 0),
  });

  // An extraction cannot be cancelled, so a second Retry joins the first.
  function retry() {
    refetch({ cancelRefetch: false });
  }

  return { ...data, error, retry };
}
