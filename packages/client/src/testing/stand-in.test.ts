import { expect, it, vi } from 'vitest';
import { UnreachableError } from '../errors';
import { createStandIn, SEED } from '.';

it('is unreachable while offline, and says when it is live again', async () => {
  const standIn = createStandIn();
  const api = standIn.signedInAs('salesperson');
  const onLiveChange = vi.fn();
  standIn.realtime({ onLiveChange });
  standIn.setOnline(false);
  await expect(api.listSeries()).rejects.toBeInstanceOf(UnreachableError);
  standIn.setOnline(true);
  expect(await api.listSeries()).toHaveLength(1);
  expect(onLiveChange.mock.calls.flat()).toEqual([true, false, true]);
});

it('lets the newcomer join, and shares nothing with the next stand-in', async () => {
  const newcomer = createStandIn().signedInAs('newcomer');
  await expect(newcomer.listLeads()).rejects.toMatchObject({ problem: { status: 403 } });
  const { organisation } = await newcomer.join({ body: { code: SEED.inviteCode } });
  expect(organisation).toEqual(SEED.store);
  expect((await createStandIn().signedInAs('newcomer').getAccount()).organisation).toBeNull();
});
