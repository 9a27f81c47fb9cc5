import { describeSpeed } from './speed-text';

it.each([
  [1.012, 33.33, '33⅓ rpm, 1.2% fast'],
  [0.97, 45, '45 rpm, 3.0% slow'],
  [1.001, null, '33⅓ rpm, on speed'],
])('describes speedRatio %p at rpm %p as "%s"', (speedRatio, rpm, expectedText) => {
  expect(describeSpeed(speedRatio, rpm)).toBe(expectedText);
});
