import { expect, test } from 'vitest';
import { RouteRecorder } from './route-recorder';

const START = Date.parse('2027-01-06T09:00:00Z');

function phone() {
  const stored = new Map();
  const legs = [];
  const host = {
    key: 'route',
    storage: {
      read: async (key) => stored.get(key) ?? null,
      write: async (key, value) => void stored.set(key, value),
      remove: async ([key]) => void stored.delete(key),
    },
    recordedUntil: () => legs.at(-1)?.at(-1).t,
    addLeg: async (points) => legs.push(points),
  };
  return { host, stored, legs, recorder: new RouteRecorder(host as any) };
}

/** A fix this many seconds into the walk and metres north of its start. */
function step(recorder, seconds, metres, accuracyM = 5) {
  const at = START + seconds * 1000;
  return recorder.add({ lat: 52 + metres / 111_260, lng: -1, accuracyM, at }, at);
}

test('gathers a minute of points into one leg', async () => {
  const { recorder, legs, stored } = phone();
  for (let seconds = 0; seconds <= 60; seconds += 10) await step(recorder, seconds, seconds);
  expect(legs.map((leg) => leg.length)).toEqual([7]);
  expect(stored.size).toBe(0);
});

test('passes over rough fixes and jitter, but marks a long stand', async () => {
  const { recorder } = phone();
  await step(recorder, 0, 0);
  await step(recorder, 2, 300, 800);
  await step(recorder, 4, 2);
  await step(recorder, 21, 1);
  expect(recorder.state.getState().points.map(({ t }) => t.slice(17, 19))).toEqual(['00', '21']);
});

test('points outlive the app, and are added once', async () => {
  const { recorder, host, legs, stored } = phone();
  await step(recorder, 0, 0);
  await step(recorder, 10, 10);
  const left = stored.get('route');
  await new RouteRecorder(host as any).recover();
  // As if the app had died again, between adding the leg and clearing its points.
  stored.set('route', left);
  await new RouteRecorder(host as any).recover();
  expect(legs.map((leg) => leg.length)).toEqual([2]);
});

test('a failed hand-over is reported and loses no point', async () => {
  const { recorder, host, legs } = phone();
  const { addLeg } = host;
  host.addLeg = () => Promise.reject(new Error('Disk full'));
  await step(recorder, 0, 0);
  await expect(recorder.flush()).rejects.toThrow('Disk full');
  expect(recorder.state.getState().failed).toBe(true);
  host.addLeg = addLeg;
  await recorder.flush();
  expect(legs.flat()).toHaveLength(1);
});
