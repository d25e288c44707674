import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Zap from 'lucide-react-native/icons/zap';
import { Platform, StyleSheet } from 'react-native';
import { VOICE_PHRASES } from '../../components/voicePhrases';
import { Icon, sizes, spacing, Text, Touchable } from '../../ui';

// On Android, voice depends on the phone's assistant; the launcher shortcut always works.
const HINT =
  Platform.OS === 'android'
    ? { icon: Zap, text: 'Tip: hold Paydial’s icon to start a shift' }
    : { icon: Mic, text: `Try “${VOICE_PHRASES.start}”` };

export function ShortcutHint() {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.hint} onPress={() => navigation.navigate('RemindersAndShortcuts')}>
      <Icon icon={HINT.icon} color="mutedText" size={16} />
      <Text variant="hint" style={styles.text}>
        {HINT.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1 },
});
