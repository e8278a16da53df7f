import { formatEuros } from '@cercavila/functions/domain';

export function isPriceKnown({ isFree, priceEur }) {
  return isFree || priceEur !== null;
}

/** Returns "Free", "8.50 €" or, if the price is unknown, "Check the price". */
export function formatPrice({ isFree, priceEur }, { language, t }) {
  if (isFree) return t('common.free');
  return priceEur === null ? t('activity.unknownPrice') : formatEuros(priceEur, language);
}
