/** Joins the parts that are neither null nor empty. */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}
