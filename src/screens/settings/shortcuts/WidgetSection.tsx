import { Platform } from 'react-native';
import { ListCard, Row, SectionHeader, Text } from '../../../ui';
import { WidgetIllustration, type WidgetStep } from './WidgetIllustration';

interface WidgetGuide {
  steps: { step: WidgetStep; title: string; hint: string }[];
  note: string;
}

const ANDROID_GUIDE: WidgetGuide = {
  steps: [
    {
      step: 'hold',
      title: '1. Hold your home screen',
      hint: 'Touch and hold an empty spot, then tap Widgets.',
    },
    { step: 'find', title: '2. Find Paydial', hint: 'Search for it, or scroll down the list.' },
    { step: 'add', title: '3. Drag it into place', hint: 'Hold the widget again to resize it.' },
  ],
  note: 'With notifications on, a running shift also shows its timer in your notification shade.',
};

const IOS_GUIDE: WidgetGuide = {
  steps: [
    {
      step: 'hold',
      title: '1. Hold your Home Screen',
      hint: 'When the apps jiggle, tap Edit or + at the top, then Add Widget.',
    },
    { step: 'find', title: '2. Find Paydial', hint: 'Search for it, then swipe to pick a size.' },
    {
      step: 'add',
      title: '3. Tap Add Widget',
      hint: 'For the Lock Screen, hold it and tap Customize instead.',
    },
  ],
  note: 'A running shift also appears on your Lock Screen as a Live Activity, with no setup.',
};

const GUIDE = Platform.OS === 'android' ? ANDROID_GUIDE : IOS_GUIDE;

export function WidgetSection() {
  return (
    <>
      <SectionHeader title="Widgets" />
      <ListCard>
        {GUIDE.steps.map(({ step, title, hint }) => (
          <Row key={step} leading={<WidgetIllustration step={step} />} title={title} hint={hint} />
        ))}
      </ListCard>
      <Text variant="hint" align="center">
        {GUIDE.note}
      </Text>
    </>
  );
}
