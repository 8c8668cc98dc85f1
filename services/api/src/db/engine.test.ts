import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestEngine } from '../../test/engine';

let engine;
beforeAll(async () => {
  engine = await openTestEngine();
  await engine.pool.query('create table notes (id int primary key, body bytea)');
});
afterAll(() => engine.close());

test('a failed query reports its state and leaves the connection in step', async () => {
  const client = await engine.pool.connect();
  await client.query('insert into notes values ($1)', [1]);
  await expect(client.query('insert into notes values ($1)', [1])).rejects.toMatchObject({
    code: '23505',
  });
  expect((await client.query('select $1::text as word', ['门窗'])).rows).toEqual([
    { word: '门窗' },
  ]);
  client.release();
});

test('megabytes travel both ways', async () => {
  const body = Buffer.alloc(5_000_000, 7);
  const { rows } = await engine.pool.query('insert into notes values (2, $1) returning body', [
    body,
  ]);
  expect(body.equals(rows[0].body)).toBe(true);
});

test('the open transaction of a dropped connection is rolled back', async () => {
  const client = await engine.pool.connect();
  await client.query('begin; insert into notes values (3)');
  client.release(true);
  expect((await engine.pool.query('select from notes where id = 3')).rowCount).toBe(0);
});
