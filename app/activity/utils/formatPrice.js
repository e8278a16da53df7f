import { formatEuros } from '@cercavila/functions/domain';

export function isPriceKnown({ isFree, priceEur }) {
  return isFree || priceEur !== null;
}

/** Returns "Free", "8.50 €" or, without a price, "Check the price" (a draft: "No price yet"). */
export function formatPrice({ isFree, priceEur, status }, { language, t }) {
  if (isFree) return t('common.free');
  if (priceEur !== null) return formatEuros(priceEur, language);
  return t(status === 'draft' ? 'activity.noPrice' : 'activity.unknownPrice');
}
