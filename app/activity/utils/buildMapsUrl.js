import { formatAddress } from './formatAddress.js';

/**
 * Returns the link that opens the activity's location in the maps app of `platform`. If the
 * coordinates are approximate, the link searches near them for the address text.
 */
export function buildMapsUrl(activity, platform) {
  const coordinates = `${activity.lat},${activity.lng}`;
  // Parentheses delimit the label of a `geo:` link.
  const address = encodeURIComponent(formatAddress(activity))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');

  if (platform === 'ios') {
    const parameter = activity.isLocationApproximate ? 'sll' : 'll';
    return `https://maps.apple.com/?${parameter}=${coordinates}&q=${address}`;
  }
  const query = activity.isLocationApproximate ? address : `${coordinates}(${address})`;
  return `geo:${coordinates}?q=${query}`;
}
