import { createLullQueue } from './lullQueue';

jest.useFakeTimers();

it('runs each chore once and in order, and none while it is held', () => {
  const done: string[] = [];
  const queue = createLullQueue();
  queue.start(['a', 'b', 'c'].map((name) => () => done.push(name)));
  expect(done).toEqual([]);

  jest.advanceTimersToNextTimer();
  queue.hold();
  jest.runAllTimers();
  expect(done).toEqual(['a']);

  queue.release();
  queue.release();
  jest.runAllTimers();
  expect(done).toEqual(['a', 'b', 'c']);
});

it('waits out a drag whose end it will not hear of', () => {
  const chore = jest.fn();
  const queue = createLullQueue();
  queue.start([chore]);
  queue.releaseAfterDrag();
  jest.advanceTimersByTime(3000);
  expect(chore).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(chore).toHaveBeenCalledTimes(1);
});
