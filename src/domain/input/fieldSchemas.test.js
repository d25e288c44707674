import {
  allowBlank,
  amountField,
  breakMinutesField,
  createDecimalField,
  nameField,
  noteField,
  rateField,
  signedAmountField,
} from './fieldSchemas';

function getMessage(field, text) {
  return field.safeParse(text).error?.issues[0].message;
}

test.each([
  ['18.15', 1815],
  ['18,15', 1815],
  ['$18.15', 1815],
  [' $ 18.15 ', 1815],
  ['20', 2000],
  ['20.', 2000],
  ['18.5', 1850],
  ['18,5', 1850],
  ['.75', 75],
  ['1,200', 120_000],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1 200,50', 120_050],
  ['9,999,999.99', 999_999_999],
])('"%s" is %i cents', (text, expectedCents) => {
  expect(amountField.parse(text)).toBe(expectedCents);
});

test.each(['-14.62', '−14.62', '-$14.62', '$-14.62'])('"%s" is a negative amount', text => {
  expect(signedAmountField.parse(text)).toBe(-1462);
});

test.each(['', '.', '-', 'abc', '1.200', '0,125', '1,20,0', '18.15.2', '1e3'])(
  '"%s" gets the format message',
  text => {
    expect(getMessage(amountField, text)).toBe('Enter an amount like 18.50.');
  },
);

test.each(['0', '-5', '10000', '9'.repeat(30)])('the rate "%s" gets the range message', text => {
  expect(getMessage(rateField, text)).toBe('Enter an amount from $0.01 to $9,999.99.');
});

test('a decimal field accepts a decimal comma', () => {
  expect(createDecimalField(1, 5).parse('1,5')).toBe(1.5);
});

test('an optional field tells blank from zero', () => {
  const field = allowBlank(amountField, null);
  expect([field.parse(' '), field.parse('0')]).toEqual([null, 0]);
});

test('an optional field still reports invalid text', () => {
  expect(getMessage(breakMinutesField, '7.5')).toBe('Enter a whole number from 0 to 1,440.');
});

test('a name of spaces is missing', () => {
  expect(getMessage(nameField, '   ')).toBe('Enter a name.');
});

test('a note past 2,000 characters is refused', () => {
  expect(getMessage(noteField, 'a'.repeat(2001))).toBe('Use 2,000 characters at most.');
});
