/** @jest-environment node */
import { shareWatch } from '../../src/device/shareWatch.js';

const sharedGps = () => {
  const running = new Set();
  const watch = shareWatch(onFix => {
    running.add(onFix);
    return () => running.delete(onFix);
  });
  return { watch, running, send: fix => running.forEach(tell => tell(fix)) };
};

test('a watcher gets each fix once while others come and go', () => {
  const { watch, send } = sharedGps();
  const [gone, staying] = [jest.fn(), jest.fn()];
  const stop = watch(gone);
  watch(staying);
  stop();
  watch(jest.fn());

  send('fix');

  expect(staying.mock.calls).toEqual([['fix']]);
  expect(gone).not.toHaveBeenCalled();
});

test('the GPS stops with its last watcher, even one stopped twice', () => {
  const { watch, running } = sharedGps();
  const stops = [watch(jest.fn()), watch(jest.fn())];

  [...stops, ...stops].forEach(stop => stop());

  expect(running.size).toBe(0);
});

test('a second watcher also learns that location is off', () => {
  const watch = shareWatch((_onFix, onError) => {
    onError('off');
    return jest.fn();
  });
  const onError = jest.fn();
  watch(jest.fn(), jest.fn());

  watch(jest.fn(), onError);

  expect(onError).toHaveBeenCalledWith('off');
});
