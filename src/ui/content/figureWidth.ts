/** Upper bounds of the advance widths in Figtree Bold with tabular digits, in em. */
const DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.3;

/** The width of a figure such as "$1,280.00" or "8h 30m", known before it is laid out. */
export function getFigureWidthEm(text: string): number {
  const separatorCount = text.match(/[.,: ]/g)?.length ?? 0;
  return separatorCount * SEPARATOR_WIDTH_EM + (text.length - separatorCount) * DIGIT_WIDTH_EM;
}
