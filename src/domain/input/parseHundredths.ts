/** Each pattern captures the whole part and the fraction. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 18, 18.5, 18,15
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200 and 1,200.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.200,50
];

/**
 * Reads a typed number as an integer count of hundredths, so "18.15" is 1815. Returns null for text
 * that is not a number with at most two decimals.
 */
export function parseHundredths(text: string): number | null {
  const signedText = text.replace(/[\s$%]/g, '');
  const unsignedText = signedText.replace(/^[-−+]/, '');
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) {
    return null;
  }
  const [, whole = '', fraction = ''] = match;
  const hundredths = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return /^[-−]/.test(signedText) && hundredths > 0 ? -hundredths : hundredths;
}
