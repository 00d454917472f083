import JsBarcode from 'jsbarcode';

// Code 128 requires this many blank modules on each side.
const QUIET_ZONE = '0'.repeat(10);

/** Returns `code` in Code 128 with its quiet zones: one character per module, `1` for a bar. */
export function encodeCode128(code: string): string {
  // Given a plain object instead of an element, JsBarcode only stores the encoding in it.
  const target = { encodings: [{ data: '' }] };
  JsBarcode(target, code, { format: 'CODE128' });
  return QUIET_ZONE + target.encodings.map(({ data }) => data).join('') + QUIET_ZONE;
}

/** Returns SVG path data for the bars, in a box that is 1 unit high and 1 unit per module wide. */
export function buildBarPath(modules: string): string {
  return Array.from(
    modules.matchAll(/1+/g),
    ({ 0: bar, index }) => `M${index} 0h${bar.length}v1H${index}z`,
  ).join('');
}
