/** "1,904". No `Intl` formatter is used, because constructing one is slow on Android. */
export function groupThousands(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 shift", "12 shifts" */
export function formatCount(count: number, singularNoun: string): string {
  return `${groupThousands(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** 145 gives "1.45%". */
export function formatBasisPoints(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}
