import { joinParts, normaliseText } from '@cercavila/functions/domain';

/** Returns "address, town", or the address alone if its last part is the town. */
export function formatAddress({ addressText, town }) {
  const endsWithTown = normaliseText(addressText.split(',').pop()) === normaliseText(town);
  return endsWithTown ? addressText : joinParts([addressText, town], ', ');
}
