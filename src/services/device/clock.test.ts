import { createDeviceClock } from './clock';

afterEach(() => jest.useRealTimers());

it('follows the system time', () => {
  jest.useFakeTimers({ now: 1_000 });
  const clock = createDeviceClock();

  jest.advanceTimersByTime(500);

  expect(clock.now()).toBe(1_500);
});
