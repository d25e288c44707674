import { NumberInput, type NumberInputProps } from '../../../components/NumberInput';
import { formatPlainMoney } from '../../../domain/money/moneyText';
import { Row, type RowProps } from '../../../ui';
import { useSettingField, type SettingFieldOptions } from './useSettingField';

type SettingNumberRowProps<Value> = Pick<RowProps, 'title' | 'hint' | 'icon'> &
  Pick<NumberInputProps, 'unit' | 'placeholder'> &
  Omit<SettingFieldOptions<Value>, 'formatValue'>;

export function SettingNumberRow<Value extends number | null>(props: SettingNumberRowProps<Value>) {
  const { title, hint, icon, unit, placeholder, ...options } = props;
  const formatNumber = unit === 'money' ? formatPlainMoney : String;
  const { inputProps, error } = useSettingField({
    ...options,
    formatValue: value => (value === null ? '' : formatNumber(value)),
  });
  return (
    <Row
      title={title}
      hint={hint}
      icon={icon}
      error={error}
      trailing={<NumberInput label={title} unit={unit} placeholder={placeholder} {...inputProps} />}
    />
  );
}
