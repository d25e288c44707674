import Diff from 'lucide-react-native/icons/diff';
import { StyleSheet } from 'react-native';
import { NumberInput } from '../../../components/NumberInput';
import { allowBlank, signedAmountField } from '../../../domain/input/fieldSchemas';
import type { Cents } from '../../../domain/money/cents';
import { formatPlainMoney } from '../../../domain/money/moneyText';
import { IconButton, Row, spacing, type RowProps } from '../../../ui';
import { useSettingField, type SettingFieldOptions } from './useSettingField';

const MINUS_PATTERN = /^[-−]/;

const schema = allowBlank(signedAmountField, 0);

type SignedAmountRowProps = Pick<RowProps, 'title' | 'hint' | 'icon'> &
  Pick<SettingFieldOptions<Cents>, 'value' | 'onSave'>;

/** An amount with a sign button, because a phone's decimal keypad has no minus key. */
export function SignedAmountRow({ value, onSave, ...labels }: SignedAmountRowProps) {
  const { inputProps, error } = useSettingField({
    schema,
    value,
    onSave,
    formatValue: formatPlainMoney,
  });
  const isNegative = MINUS_PATTERN.test(inputProps.value);
  const digits = inputProps.value.replace(MINUS_PATTERN, '');

  function setText(text: string, shouldBeNegative: boolean) {
    const hasMinus = shouldBeNegative || MINUS_PATTERN.test(text);
    inputProps.onChangeText(`${hasMinus ? '-' : ''}${text.replace(MINUS_PATTERN, '')}`);
  }

  return (
    <Row
      {...labels}
      error={error}
      trailing={
        <>
          <IconButton
            icon={Diff}
            color="primary"
            label={`Make ${labels.title.toLowerCase()} ${isNegative ? 'positive' : 'negative'}`}
            onPress={() => setText(digits, !isNegative)}
            style={styles.signButton}
          />
          <NumberInput
            {...inputProps}
            label={labels.title}
            unit="money"
            prefix={isNegative ? '−$' : '+$'}
            value={digits}
            onChangeText={text => setText(text, isNegative)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  signButton: { marginHorizontal: -spacing.sm },
});
