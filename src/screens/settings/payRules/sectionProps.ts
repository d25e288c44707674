import type { PayRules } from '../../../domain/entities/payRules';
import type { Result } from '../../../domain/result';

export interface PayRulesSectionProps {
  payRules: PayRules;
  onSave: (changes: Partial<PayRules>) => Promise<Result>;
}
