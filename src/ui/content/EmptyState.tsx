import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import type { Action } from '../controls/LinkButton';
import { spacing } from '../theme/tokens';
import { IconBadge, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action & { icon?: IconComponent };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} shape="circle" size={72} />
      <View style={styles.labels}>
        <Text variant="header" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="mutedText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  labels: { gap: 6, width: '100%', maxWidth: 320 },
});
