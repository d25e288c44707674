import { nanoid } from 'nanoid/non-secure';

/** A record as a form submits it: without an id when it is new. */
export type Draft<Item extends { id: string }> = Omit<Item, 'id'> & { id?: string };

export function assignId<Fields extends { id?: string }>(draft: Fields): Fields & { id: string } {
  return { ...draft, id: draft.id ?? nanoid() };
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertRecord<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

export function removeRecord<Item extends { id: string }>(items: Item[], itemId: string): Item[] {
  return items.filter(({ id }) => id !== itemId);
}
