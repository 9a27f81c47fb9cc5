import { createAnimator } from './animator';
import { createSkiaGraphics } from './skia-graphics';

jest.unmock('./skia-graphics');
// Skia's functions are native, and so can be called on any thread.
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));

/** Lists the plain functions that `value` captures. The UI thread throws when it calls one. */
function listPlainFunctions(value: unknown, path: string): string[] {
  const isFunction = typeof value === 'function';
  // The worklets Babel plugin puts the captured variables of a worklet in `__closure`.
  if (isFunction && !('__closure' in value)) return [path];
  const members = isFunction ? Reflect.get(value, '__closure') : value;
  if (typeof members !== 'object' || members === null) return [];
  return Object.entries(members).flatMap(([name, member]) =>
    listPlainFunctions(member, `${path} > ${name}`),
  );
}

it.each(Object.entries({ createAnimator, createSkiaGraphics }))(
  '%s reaches only worklets, so that it runs on the UI thread',
  (name, worklet) => {
    expect(listPlainFunctions(worklet, name)).toEqual([]);
  },
);
