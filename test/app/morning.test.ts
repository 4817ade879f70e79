import { expect, it, vi } from 'vitest';
import { RecordingPush } from '../fakes/push';
import { useStack } from '../support/useStack';
import { eventually, newDevice } from './device';

const stack = await useStack();

async function newPhone() {
  const device = await newDevice(stack.url, await stack.guest());
  const push = new RecordingPush();
  const launch = () => device.launch({ push });
  const app = await launch();
  function comeBack() {
    app.quit();
    app.comeBack();
  }
  return { push, launch, app, morning: app.morning!, comeBack };
}

it('asks only when switched on, then follows the time and the language', async () => {
  const { app, morning, push } = await newPhone();
  expect(push).toMatchObject({ timesAsked: 0, scheduled: null });

  await morning.switchOn();
  await eventually(() => push.scheduled).toEqual({
    localTime: '08:00',
    text: expect.stringContaining('운세'),
  });
  app.preferences.update({ morningTime: '06:35', language: 'en' });
  await eventually(() => push.scheduled).toEqual({
    localTime: '06:35',
    text: expect.stringContaining('fortune'),
  });
  morning.switchOff();
  await eventually(() => push.scheduled).toBeNull();
  expect(push.timesAsked).toBe(1);
});

it('schedules again after a restart, without asking', async () => {
  const { morning, push, launch } = await newPhone();
  await morning.switchOn();
  await eventually(() => push.scheduled).not.toBeNull();
  push.scheduled = null;
  await launch();
  await eventually(() => push.scheduled?.localTime).toBe('08:00');
  expect(push.timesAsked).toBe(1);
});

it("stays off when refused, and then follows the system's settings", async () => {
  const { app, morning, push, comeBack } = await newPhone();
  push.allowed = false;
  await morning.switchOn();
  expect([morning.obstacle, app.preferences.morningOn, push.scheduled]).toEqual(['refused', false, null]);

  push.allowed = true;
  comeBack();
  await eventually(() => push.scheduled).not.toBeNull();
  expect(morning.obstacle).toBeNull();

  push.allowed = false;
  comeBack();
  await eventually(() => [morning.obstacle, app.preferences.morningOn]).toEqual(['refused', false]);
});

it('is cancelled on sign-out, even while a schedule is still on its way', async () => {
  const { app, morning, push } = await newPhone();
  const schedule = push.schedule.bind(push);
  let land!: () => void;
  const landing = new Promise<void>((resolve) => (land = resolve));
  const slow = vi
    .spyOn(push, 'schedule')
    .mockImplementation((...args) => landing.then(() => schedule(...args)));

  await morning.switchOn();
  await app.account.signOut();
  land();
  await eventually(() => slow).toHaveResolved();
  await eventually(() => push.scheduled).toBeNull();
  expect(app.preferences.morningOn).toBe(false);
});

it('switches off and says so when the phone fails to schedule', async () => {
  const { app, morning, push } = await newPhone();
  vi.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('No alarms left'));
  await morning.switchOn();
  await eventually(() => [morning.obstacle, app.preferences.morningOn]).toEqual(['failed', false]);
});
