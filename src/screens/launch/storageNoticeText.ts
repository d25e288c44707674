import type { EntityName } from '../../domain/entities/appData';
import type { StorageNotice } from '../../store/appState';

const ENTITY_LABELS: Record<EntityName, string> = {
  payRates: 'pay rates',
  shiftsByMonth: 'shifts',
  templates: 'templates',
  payRules: 'pay rules',
  taxSettings: 'tax settings',
  preTaxDeductions: 'deductions',
  preferences: 'preferences',
  deviceState: 'app settings',
};

function describeEntities(entityNames: EntityName[]): string {
  return entityNames.length > 2
    ? 'data'
    : entityNames.map(name => ENTITY_LABELS[name]).join(' and ');
}

export function describeStorageNotice({ corruptEntities, unreadableEntities }: StorageNotice) {
  return [
    corruptEntities.length > 0 &&
      `Paydial found damage in your saved ${describeEntities(corruptEntities)}. It loaded what it could, and kept a copy of the rest.`,
    unreadableEntities.length > 0 &&
      `Paydial couldn’t read your saved ${describeEntities(unreadableEntities)}. Nothing was deleted.`,
  ]
    .filter(Boolean)
    .join(' ');
}
