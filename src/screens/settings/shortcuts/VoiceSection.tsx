import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Platform, StyleSheet, View } from 'react-native';
import { VOICE_PHRASES } from '../../../components/voicePhrases';
import { HeroCard, Icon, ListCard, Row, SectionHeader, spacing, Text } from '../../../ui';

const ANDROID_GUIDE = {
  title: 'Say to your assistant',
  note: 'These need Google Assistant in US English. Gemini may not pass them on; the shortcuts below work on every phone.',
  tips: [
    {
      icon: Pointer,
      title: 'Hold Paydial’s icon',
      hint: 'Pick Start shift, End shift or How much have I earned.',
    },
    {
      icon: Smartphone,
      title: 'Pin one to your home screen',
      hint: 'Drag a shortcut out of that menu for a one-tap button.',
    },
  ],
};

const IOS_GUIDE = {
  title: 'Say to Siri',
  note: 'No setup needed. Start and End work while your phone is locked; earnings need it unlocked.',
  tips: [
    {
      icon: Layers,
      title: 'Use a shorter phrase',
      hint: 'In the Shortcuts app, make a shortcut with a Paydial action and name it, say, “Start shift”.',
    },
    {
      icon: Smartphone,
      title: 'Use the Action button',
      hint: 'If your iPhone has one: Settings, Action Button, Shortcut, then Paydial.',
    },
  ],
};

const GUIDE = Platform.OS === 'android' ? ANDROID_GUIDE : IOS_GUIDE;

export function VoiceSection() {
  return (
    <>
      <SectionHeader title="Voice shortcuts" />
      <HeroCard>
        <Text variant="label">{GUIDE.title}</Text>
        {Object.values(VOICE_PHRASES).map(phrase => (
          <View key={phrase} style={styles.phrase}>
            <Icon icon={Mic} color="primary" size={18} />
            <Text variant="button" style={styles.phraseText}>
              “{phrase}”
            </Text>
          </View>
        ))}
        <Text variant="hint">{GUIDE.note}</Text>
      </HeroCard>
      <ListCard>
        {GUIDE.tips.map(tip => (
          <Row key={tip.title} {...tip} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  phrase: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  phraseText: { flex: 1 },
});
