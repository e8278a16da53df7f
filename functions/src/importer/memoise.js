/**
 * Caches a pure function of one string for the life of the process, which is one import. An agenda
 * repeats the same few towns, dates and categories in thousands of rows.
 */
export function memoise(computeValue) {
  const valueByKey = new Map();
  return (key) => {
    if (!valueByKey.has(key)) valueByKey.set(key, computeValue(key));
    return valueByKey.get(key);
  };
}
