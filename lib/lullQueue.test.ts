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
