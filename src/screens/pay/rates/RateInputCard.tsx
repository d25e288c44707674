import { StyleSheet, View } from 'react-native';
import { getNumberMask } from '../../../components/NumberInput';
import { rateField } from '../../../domain/input/fieldSchemas';
import { formatMoney } from '../../../domain/money/moneyText';
import {
  Divider,
  ErrorText,
  fonts,
  HeroCard,
  spacing,
  StatisticRow,
  Text,
  TextInput,
  type TextInputProps,
} from '../../../ui';

const AMOUNT_FONT_SIZE = 52;

interface RateInputCardProps {
  inputProps: Pick<TextInputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'>;
  error: string | undefined;
  autoFocus: boolean;
  onSubmit: () => void;
}

/** The hourly rate as the screen's dominant figure, with what it comes to. */
export function RateInputCard({ inputProps, error, autoFocus, onSubmit }: RateInputCardProps) {
  const rateCents = rateField.safeParse(inputProps.value).data ?? 0;
  return (
    <HeroCard>
      <Text aria-hidden variant="label">
        Hourly rate
      </Text>
      <View style={styles.amount}>
        <Text aria-hidden allowFontScaling={false} color="mutedText" style={styles.currency}>
          $
        </Text>
        <TextInput
          label="Hourly rate"
          placeholder="0.00"
          inputMode="decimal"
          returnKeyType="done"
          mask={getNumberMask}
          autoFocus={autoFocus}
          selectTextOnFocus
          allowFontScaling={false}
          onSubmitEditing={onSubmit}
          style={styles.input}
          {...inputProps}
        />
      </View>
      <ErrorText message={error} />
      <Divider />
      <StatisticRow
        statistics={[
          { value: formatMoney(rateCents * 8), label: '8-hour shift' },
          { value: formatMoney(rateCents * 40), label: '40-hour week' },
        ]}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: -spacing.sm },
  currency: { fontFamily: fonts.bold, fontSize: AMOUNT_FONT_SIZE, lineHeight: 64 },
  input: { flex: 1, minWidth: 0, height: 64, fontFamily: fonts.bold, fontSize: AMOUNT_FONT_SIZE },
});
