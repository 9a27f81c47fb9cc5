const DIGIT_BITS = 11;
const DIGIT_MASK = (1 << DIGIT_BITS) - 1;

/** Returns the indexes of `keys` in stable ascending order of key. Several times faster than a comparison sort. */
export function sortIndexesByKey(keys: Uint32Array): Uint32Array {
  let order = new Uint32Array(keys.length);
  let nextOrder = new Uint32Array(keys.length);
  let sortedKeys = keys.slice();
  let nextKeys = new Uint32Array(keys.length);
  let usedBits = 0;
  for (let index = 0; index < keys.length; index++) {
    order[index] = index;
    usedBits |= keys[index];
  }

  for (let shift = 0; shift < 32 - Math.clz32(usedBits); shift += DIGIT_BITS) {
    const starts = new Uint32Array(DIGIT_MASK + 2);
    for (let index = 0; index < keys.length; index++)
      starts[((sortedKeys[index] >>> shift) & DIGIT_MASK) + 1]++;
    for (let digit = 0; digit <= DIGIT_MASK; digit++) starts[digit + 1] += starts[digit];
    for (let index = 0; index < keys.length; index++) {
      const destination = starts[(sortedKeys[index] >>> shift) & DIGIT_MASK]++;
      nextKeys[destination] = sortedKeys[index];
      nextOrder[destination] = order[index];
    }
    [order, nextOrder] = [nextOrder, order];
    [sortedKeys, nextKeys] = [nextKeys, sortedKeys];
  }
  return order;
}
