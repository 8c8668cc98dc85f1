import { UnreachableError } from '@windoor/client';
import { createStandIn, SEED } from '@windoor/client/testing';
import { v4 as newId } from 'uuid';
import { DeviceFullError } from '../errors';
import { WriteQueue } from './write-queue';

let api, rows, network, queues;

beforeEach(() => {
  api = createStandIn().signedInAs('salesperson');
  rows = new Map();
  network = 'up';
  queues = [];
});
afterEach(() => queues.forEach((queue) => queue.close()));

const store = {
  getAllKeys: async () => [...rows.keys()],
  getItem: async (key) => rows.get(key) ?? null,
  setItem: async (key, value) => void rows.set(key, value),
  removeItem: async (key) => void rows.delete(key),
};

async function send(write, idempotencyKey) {
  if (network === 'down' || write.name === 'addPhoto') throw new UnreachableError('lost request');
  const answer = await api[write.name](write, { idempotencyKey });
  if (network === 'loses answers') throw new UnreachableError('lost answer');
  return answer;
}

async function open(options = {}) {
  const queue = new WriteQueue({
    userId: 'a',
    server: 'https://windoor.test',
    store,
    send,
    ...options,
  });
  queues.push(queue);
  await queue.open();
  return queue;
}

const lead = (id, fields = {}) => ({
  name: 'saveLead',
  params: { id },
  body: { name: '王女士', phone: '13800138000', source: 'walk_in', ...fields },
});

function quote(id, leadId) {
  const panes = [{ x: 0, y: 0, w: 800, h: 900, opening: 'fixed' }];
  const design = {
    id: newId(),
    widthMm: 800,
    heightMm: 900,
    panes,
    seriesId: SEED.series.id,
    colour: 'White',
  };
  return {
    name: 'saveQuote',
    params: { id },
    body: { leadId, discountPct: '0', lines: [{ id: newId(), qty: 1, design }] },
  };
}

test('sends a lead and then its quote after a restart', async () => {
  const [leadId, quoteId] = [newId(), newId()];
  network = 'down';
  const first = await open();
  await first.add(lead(leadId));
  await first.add(quote(quoteId, leadId));
  expect(await first.flush(quoteId)).toBe('waiting');
  first.close();

  network = 'up';
  const second = await open();
  expect(second.entries[1]).toMatchObject({
    format: 1,
    userId: 'a',
    dependencies: [quoteId, leadId],
  });
  expect(await second.flush(quoteId)).toBe('sent');
  expect(await api.getQuote({ params: { id: quoteId } })).toMatchObject({ total: '500.00' });
  expect((await open()).entries).toEqual([]);
});

test('repeats a write whose answer was lost, and bases the next save on it', async () => {
  const id = newId();
  const queue = await open();
  network = 'loses answers';
  await queue.add(lead(id));
  await queue.drain();
  await queue.add(lead(id, { address: '1 Lake Road' }));
  await queue.add(lead(id, { name: '王先生' }));
  expect(queue.entries).toHaveLength(2);

  network = 'up';
  await queue.drain();
  expect(queue.entries).toEqual([]);
  expect(await api.getLead({ params: { id } })).toMatchObject({
    name: '王先生',
    address: '1 Lake Road',
    revision: 2,
  });
});

test("never overwrites someone else's edit", async () => {
  const id = newId();
  const queue = await open();
  await queue.add(lead(id));
  await queue.drain();
  await api.saveLead(lead(id, { name: 'Theirs', baseRevision: 1 }));
  await queue.add(lead(id, { name: 'Mine', baseRevision: 1 }));

  expect(await queue.flush(id)).toBe('refused');
  expect(queue.entries[0].refusal.code).toBe('stale_revision');
  expect(await api.getLead({ params: { id } })).toMatchObject({ name: 'Theirs' });
});

test('a refusal holds back only what depends on it, until it is corrected', async () => {
  const [bad, good, quoteId] = [newId(), newId(), newId()];
  const queue = await open();
  await queue.add(lead(bad, { phone: '123' }));
  await queue.add(quote(quoteId, bad));
  await queue.add(lead(good));
  expect(await queue.flush(good)).toBe('sent');
  expect(await queue.flush(quoteId)).toBe('refused');

  await queue.add(lead(bad));
  expect(await queue.flush(quoteId)).toBe('sent');
});

test('a photo that will not upload does not hold up a quote', async () => {
  const [leadId, quoteId] = [newId(), newId()];
  const queue = await open();
  await queue.add({ name: 'addPhoto', params: { id: quoteId, lineId: newId(), key: newId() } });
  await queue.add(lead(leadId));
  await queue.add(quote(quoteId, leadId));
  expect(await queue.flush(quoteId)).toBe('sent');
  expect(queue.entries.map(({ write }) => write.name)).toEqual(['addPhoto']);
});

test('keeps the writes of each user and server apart', async () => {
  network = 'down';
  await (await open()).add(lead(newId()));
  expect((await open({ userId: 'b' })).entries).toEqual([]);
  expect((await open({ server: 'https://other.test' })).entries).toEqual([]);
  expect((await open()).entries).toHaveLength(1);
});

test('a full device fails the save', async () => {
  const queue = await open({
    store: { ...store, setItem: () => Promise.reject(new Error('quota')) },
  });
  await expect(queue.add(lead(newId()))).rejects.toBeInstanceOf(DeviceFullError);
  expect(queue.entries).toEqual([]);
});
