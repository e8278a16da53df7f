/** Returns true if at most one insertion, deletion, substitution or transposition separates them. */
export function isWithinOneEdit(first, second) {
  if (first.length < second.length) return isWithinOneEdit(second, first);
  if (first.length - second.length > 1) return false;

  let index = 0;
  while (index < second.length && first[index] === second[index]) index += 1;
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);

  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  const restIndex = index + (isTransposition ? 2 : 1);
  return first.slice(restIndex) === second.slice(restIndex);
}
