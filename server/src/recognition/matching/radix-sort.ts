const SHORT_DIGIT_BITS = 8;
const LONG_DIGIT_BITS = 11;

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

  const digitBits = keys.length < 1 << LONG_DIGIT_BITS ? SHORT_DIGIT_BITS : LONG_DIGIT_BITS;
  const digitMask = (1 << digitBits) - 1;
  for (let shift = 0; shift < 32 - Math.clz32(usedBits); shift += digitBits) {
    const starts = new Uint32Array(digitMask + 2);
    for (let index = 0; index < keys.length; index++)
      starts[((sortedKeys[index] >>> shift) & digitMask) + 1]++;
    for (let digit = 0; digit <= digitMask; digit++) starts[digit + 1] += starts[digit];
    for (let index = 0; index < keys.length; index++) {
      const destination = starts[(sortedKeys[index] >>> shift) & digitMask]++;
      nextKeys[destination] = sortedKeys[index];
      nextOrder[destination] = order[index];
    }
    [order, nextOrder] = [nextOrder, order];
    [sortedKeys, nextKeys] = [nextKeys, sortedKeys];
  }
  return order;
}
