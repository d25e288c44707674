import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { EstimateBreakdownScreen } from '../screens/pay/breakdown/EstimateBreakdownScreen';
import { MatchPaystubScreen } from '../screens/pay/paystub/MatchPaystubScreen';
import { PeriodDetailsScreen } from '../screens/pay/periods/PeriodDetailsScreen';
import { PeriodsScreen } from '../screens/pay/periods/PeriodsScreen';
import { PayRateEditScreen } from '../screens/pay/rates/PayRateEditScreen';
import { BackupScreen } from '../screens/settings/data/BackupScreen';
import { PayRulesScreen } from '../screens/settings/payRules/PayRulesScreen';
import { RemindersAndShortcutsScreen } from '../screens/settings/shortcuts/RemindersAndShortcutsScreen';
import { DeductionEditScreen } from '../screens/settings/takeHome/DeductionEditScreen';
import { TakeHomeEstimateScreen } from '../screens/settings/takeHome/TakeHomeEstimateScreen';
import { ShiftEditScreen } from '../screens/shifts/edit/ShiftEditScreen';
import { TemplateEditScreen } from '../screens/shifts/templates/TemplateEditScreen';
import { TemplatesScreen } from '../screens/shifts/templates/TemplatesScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ShiftEdit" component={ShiftEditScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateEdit" component={TemplateEditScreen} />
      <Stack.Screen name="PayRateEdit" component={PayRateEditScreen} />
      <Stack.Screen name="Periods" component={PeriodsScreen} />
      <Stack.Screen name="PeriodDetails" component={PeriodDetailsScreen} />
      <Stack.Screen name="EstimateBreakdown" component={EstimateBreakdownScreen} />
      <Stack.Screen name="MatchPaystub" component={MatchPaystubScreen} />
      <Stack.Screen name="PayRules" component={PayRulesScreen} />
      <Stack.Screen name="TakeHomeEstimate" component={TakeHomeEstimateScreen} />
      <Stack.Screen name="DeductionEdit" component={DeductionEditScreen} />
      <Stack.Screen name="RemindersAndShortcuts" component={RemindersAndShortcutsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
}
