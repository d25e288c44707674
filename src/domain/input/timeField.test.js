import { timeField } from './timeField';

test.each([
  ['22:00', '22:00'],
  ['6', '06:00'],
  ['6:30 AM', '06:30'],
  ['10:00 PM', '22:00'],
  ['12:30 AM', '00:30'],
  ['12:30 PM', '12:30'],
  ['22:00 AM', '22:00'],
  ['0:15 PM', '00:15'],
])('"%s" is %s', (text, expectedTime) => {
  expect(timeField.parse(text)).toBe(expectedTime);
});

test.each(['', ' PM', '24:00', '9:60', '9:5'])('"%s" gets a message', text => {
  expect(timeField.safeParse(text).error.issues[0].message).toBe('Enter a time like 10:00.');
});
