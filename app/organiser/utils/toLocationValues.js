const ADDRESS_KINDS = ['address', 'venue'];
const AREA_KINDS = ['neighbourhood', 'locality'];

/** Returns the form values for a result of LocationPicker. Only an address replaces addressText. */
export function toLocationValues({ lat, lng, town, label, kind }, addressText) {
  const isLabelUsed = ADDRESS_KINDS.includes(kind) || (!addressText && AREA_KINDS.includes(kind));
  return { lat, lng, town, addressText: isLabelUsed ? label : addressText };
}
