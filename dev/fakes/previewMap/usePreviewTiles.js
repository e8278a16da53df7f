import tileArchive from '@cercavila/app/map/assets/tiles.zip';
import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';

async function loadArchive() {
  const response = await fetch(Asset.fromModule(tileArchive).uri);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const urls = {};
  return (fileName) => (urls[fileName] ??= URL.createObjectURL(new Blob([files[fileName]])));
}

/** Returns the query whose `data` is `getTileUrl(fileName)` for the bundled tiles. */
export default function usePreviewTiles() {
  return useQuery({
    queryKey: ['previewTiles'],
    queryFn: loadArchive,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
