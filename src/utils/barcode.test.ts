import { buildBarPath, encodeCode128 } from './barcode';

it('encodes digits in code set C between two quiet zones', () => {
  const [startC, value12, value34] = ['11010011100', '10110011100', '10001011000'];
  // (105 + 1 × 12 + 2 × 34) mod 103 = 82
  const [checksum, stop, quietZone] = ['10010011110', '1100011101011', '0000000000'];

  expect(encodeCode128('1234')).toBe(
    [quietZone, startC, value12, value34, checksum, stop, quietZone].join(''),
  );
});

it('draws adjacent bar modules as one rectangle', () => {
  expect(buildBarPath('01101')).toBe('M1 0h2v1H1zM4 0h1v1H4z');
});
