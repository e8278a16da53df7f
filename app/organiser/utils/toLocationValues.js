import { findNearestPlace } from '@cercavila/functions/domain';

const ADDRESS_KINDS = ['address', 'venue'];
const AREA_KINDS = ['neighbourhood', 'locality'];

/**
 * Returns the changes that a result of LocationPicker makes to the form's `values`. Only an address
 * replaces a typed addressText, and only a pin in another municipality replaces a typed town.
 */
export function toLocationValues({ lat, lng, town, label, kind, isApproximate }, values) {
  const isLabelUsed =
    ADDRESS_KINDS.includes(kind) || (!values.addressText && AREA_KINDS.includes(kind));
  const isSameMunicipality = values.lat !== null && findNearestPlace(values).town === town;
  return {
    lat,
    lng,
    isLocationApproximate: isApproximate,
    town: isSameMunicipality && values.town ? values.town : town,
    addressText: isLabelUsed ? label : values.addressText,
  };
}
