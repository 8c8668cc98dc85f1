import type {
  Lead,
  Order,
  Page,
  ParsedInput,
  Quote,
  RouteName,
  Routes,
  SeriesRecord,
  TimelineEntry,
  User,
} from '@windoor/contract';
import { type Actor, dayOf, type Material, refuse } from '@windoor/domain';
import type { AnswerOf } from '../api';
import { createEmitter } from './emitter';
import { SEED } from './seed';

export const createMemory = () => ({
  users: Object.values(SEED.users).map((user): User => ({ ...user })),
  series: new Map<string, SeriesRecord>([[SEED.series.id, SEED.series]]),
  leads: new Map<string, Lead>(),
  followUps: new Map<string, TimelineEntry & { leadId: string }>(),
  quotes: new Map<string, Quote>(),
  orders: new Map<string, Order>(),
  materials: new Map<string, Material[]>(),
  emitter: createEmitter(),
});
export type Memory = ReturnType<typeof createMemory>;

export interface Call extends Memory {
  /** Both refuse when read by a caller who is not signed in, or has no role. */
  caller: () => User;
  actor: () => Actor;
}

export type Handlers = {
  [Name in RouteName]?: (input: ParsedInput<Routes[Name]>, call: Call) => AnswerOf<Name>;
};

export const now = (): string => new Date().toISOString();
export const today = (): string => dayOf(new Date(), SEED.manufacturer.timeZone);

export const find = <Row>(table: Map<string, Row>, id: string): Row =>
  table.get(id) ?? refuse('not_found');

export function put<Row extends { id: string }>(table: Map<string, Row>, row: Row): Row {
  table.set(row.id, row);
  return row;
}

/** Newest first, from rows in the order that they were made. */
export function pageOf<Row>(rows: Row[], query: { cursor?: string; limit: number }): Page<Row> {
  const start = Number(query.cursor ?? 0);
  const end = start + query.limit;
  return {
    data: [...rows].reverse().slice(start, end),
    meta: { nextCursor: end < rows.length ? String(end) : null },
  };
}

export function checkRevision(saved: { revision: number } | undefined, base?: number): void {
  if (saved && saved.revision !== base) refuse('stale_revision');
}
