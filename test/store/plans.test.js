import {
  createPlans,
  deletePlans,
  selectAllPlans,
  selectPlanById,
  selectPlansByPacketId,
  updatePacket,
  updatePlans,
} from '../../src/store';
import { openSeededStore } from './openStore';

const ACCOUNT = {
  packets: [
    { id: 'pea', name: 'Pea' },
    { id: 'kale', name: 'Kale' },
  ],
  plans: [
    { id: 'late', packetId: 'pea', date: '2027-05-01' },
    { id: 'early', packetId: 'pea', date: '2027-04-01' },
  ],
};

test('the plans of a packet are in date order', async () => {
  const { store } = await openSeededStore(ACCOUNT);

  const plans = selectPlansByPacketId(store.getState(), 'pea');

  expect(plans.map(plan => plan.id)).toEqual(['early', 'late']);
});

test('the list of plans keeps its identity when a packet changes', async () => {
  const { store } = await openSeededStore(ACCOUNT);
  const plans = selectPlansByPacketId(store.getState(), 'pea');

  await store.dispatch(updatePacket('pea', { notes: 'Soak first' }));

  expect(selectPlansByPacketId(store.getState(), 'pea')).toBe(plans);
});

test('a plan for a deleted packet is not created', async () => {
  const { store } = await openSeededStore(ACCOUNT);

  const ids = store.dispatch(
    createPlans([{ packetId: 'deleted', date: '2027-04-01' }]),
  );

  expect(ids).toEqual([]);
});

test('a deleted plan is recreated under a new id', async () => {
  const { store } = await openSeededStore(ACCOUNT);
  const plan = selectPlanById(store.getState(), 'late');
  store.dispatch(deletePlans(['late']));

  const [id] = store.dispatch(createPlans([plan]));

  expect(id).not.toBe('late');
  expect(selectPlanById(store.getState(), id)).toEqual({ ...plan, id });
});

test('several plans are edited in one call', async () => {
  const { store } = await openSeededStore(ACCOUNT);

  store.dispatch(
    updatePlans([
      { id: 'late', changes: { status: 'skipped' } },
      { id: 'early', changes: { status: 'done' } },
    ]),
  );

  expect(selectAllPlans(store.getState()).map(plan => plan.status)).toEqual([
    'skipped',
    'done',
  ]);
});

test('a plan cannot move to another packet', async () => {
  const { store } = await openSeededStore(ACCOUNT);

  expect(() =>
    store.dispatch(
      updatePlans([{ id: 'late', changes: { packetId: 'kale' } }]),
    ),
  ).toThrow('packetId of plan late cannot be changed.');
});
