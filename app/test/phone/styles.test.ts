import '../../global.css';
import { act, renderHook } from '@testing-library/react-native';
import { Uniwind, useResolveClassNames } from 'uniwind';

const resolve = (classes) => renderHook(() => useResolveClassNames(classes)).result;

test.each([
  ['font-normal', 'Figtree-Regular'],
  ['font-medium', 'Figtree-Medium'],
  ['font-semibold', 'Figtree-SemiBold'],
  ['font-bold', 'Figtree-Bold'],
])('%s names the embedded %s and no weight, which would lose the font on Android', (classes, fontFamily) => {
  expect(resolve(classes).current).toEqual({ fontFamily });
});

test('figures are tabular, with a line height in points', () => {
  expect(resolve('text-2xl tabular-nums').current).toEqual({
    fontSize: 24,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  });
});

test("a utility class overrides a component's own style", () => {
  expect(resolve('button__root--size-md').current.height).toBe(48);
  expect(resolve('button__root--size-md h-auto').current.height).toBe('auto');
  expect(resolve('button__label font-semibold').current.fontFamily).toBe('Figtree-SemiBold');
});

test('our colours reach components in light and dark', () => {
  const button = resolve('button__root--variant-primary');
  expect(button.current.backgroundColor).toBe('#fb9d4b');
  act(() => Uniwind.setTheme('dark'));
  expect(button.current.backgroundColor).toBe('#ffab60');
});

test("a toast has a border in addition to the library's styles", () => {
  expect(resolve('toast__root').current).toMatchObject({ borderWidth: 1, overflow: 'hidden' });
});
