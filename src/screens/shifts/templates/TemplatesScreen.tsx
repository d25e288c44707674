import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../domain/entities/template';
import { formatCount } from '../../../domain/numberText';
import { formatTimeOfDay } from '../../../domain/time/timeText';
import { useNow } from '../../../hooks/useNow';
import { useScreenState } from '../../../hooks/useScreenState';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectUpcomingTemplateShifts } from '../../../store/selectors/shiftSelectors';
import {
  Chip,
  DetailScreen,
  EmptyState,
  IconButton,
  LinkButton,
  ListCard,
  Row,
  spacing,
  Text,
} from '../../../ui';
import { formatEndTime, formatWeekdays } from './templateText';
import { useGenerateShifts } from './useGenerateShifts';

export function TemplatesScreen({ navigation }: RootScreenProps<'Templates'>) {
  const { templates } = useScreenState();
  const openNewTemplate = () => navigation.navigate('TemplateEdit');
  return (
    <DetailScreen
      title="Templates"
      headerTrailing={
        <IconButton icon={Plus} label="Add template" color="primary" onPress={openNewTemplate} />
      }
    >
      {templates.map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          onPress={() => navigation.navigate('TemplateEdit', { templateId: template.id })}
        />
      ))}
      {templates.length > 0 ? (
        <Text variant="hint" align="center">
          Generate fills the next 4 weeks, with no duplicates.
        </Text>
      ) : (
        <EmptyState
          icon={Repeat}
          title="No templates yet"
          message="Describe a shift you work every week, and schedule four weeks of it in one tap."
          action={{ label: 'Create a template', onPress: openNewTemplate }}
        />
      )}
    </DetailScreen>
  );
}

function TemplateCard({ template, onPress }: { template: Template; onPress: () => void }) {
  const state = useScreenState();
  const now = useNow();
  const generateShifts = useGenerateShifts();
  const { uses24HourClock } = state;
  const weekdaysText = formatWeekdays(template.weekdays, state.payRules.workweekStartDay);
  const startText = formatTimeOfDay(template.startTime, uses24HourClock);
  const upcomingCount = selectUpcomingTemplateShifts(state, template.id, now).length;

  return (
    <ListCard>
      <Row
        icon={Repeat}
        title={template.name}
        hint={`${weekdaysText} · ${startText} – ${formatEndTime(template, uses24HourClock)}`}
        onPress={onPress}
      />
      <View style={styles.footer}>
        <Text variant="hint">{formatCount(upcomingCount, 'upcoming shift')}</Text>
        {template.active ? (
          <LinkButton label="Generate" onPress={() => generateShifts(template)} />
        ) : (
          <Chip label="Paused" />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: 14,
  },
});
