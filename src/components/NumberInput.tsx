import { PillInput, type PillInputProps } from '../ui';

/**
 * Reads left to right, unlike the library's number mask, which turns "20" into $0.20. It drops only
 * the units that the pill shows anyway; any other character reaches validation and gets a message.
 */
export function getNumberMask(text = ''): RegExp[] {
  return Array.from(text, () => /[^\s$%]/);
}

const UNIT_PROPS = {
  money: { prefix: '$', inputMode: 'decimal' },
  percent: { suffix: '%', inputMode: 'decimal' },
  multiplier: { suffix: '×', inputMode: 'decimal' },
  hours: { suffix: 'h', inputMode: 'decimal' },
  minutes: { suffix: 'min', inputMode: 'numeric' },
  days: { suffix: 'days', inputMode: 'numeric' },
} satisfies Record<string, Partial<PillInputProps>>;

export interface NumberInputProps extends PillInputProps {
  unit: keyof typeof UNIT_PROPS;
}

export function NumberInput({ unit, ...props }: NumberInputProps) {
  return <PillInput mask={getNumberMask} {...UNIT_PROPS[unit]} {...props} />;
}
