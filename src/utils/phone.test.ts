import { formatPhone } from './phone';

it.each([
  ['0101', '010-1'],
  ['010-1234-', '010-1234'],
  ['+82', '+82'],
  ['+82 10 1234 5678', '010-1234-5678'],
  ['+82 010 1234 5678', '010-1234-5678'],
  ['０１０１２３４５６７８', '010-1234-5678'],
])('formats %s as %s', (typedText, expected) => {
  expect(formatPhone(typedText)).toBe(expected);
});
