import AppText from '../../common/components/AppText.js';
import { colors } from '../../common/theme.js';
import useFormatContext from '../hooks/useFormatContext.js';
import { formatPrice } from '../utils/formatPrice.js';

function getPriceColor({ isFree, priceEur }) {
  if (isFree) return colors.successText;
  return priceEur === null ? colors.muted : colors.text;
}

export default function PriceText({ activity, ...textProps }) {
  return (
    <AppText color={getPriceColor(activity)} {...textProps}>
      {formatPrice(activity, useFormatContext())}
    </AppText>
  );
}
