import { createModalQueue, type ModalQueue } from './modal-queue';

const DISMISSAL_DURATION_MS = 400;

const getPresentedId = (queue: ModalQueue) => queue.store.getState().presentedId;

beforeEach(() => jest.useFakeTimers());

it('presents the first modal at once', () => {
  const queue = createModalQueue(DISMISSAL_DURATION_MS);
  queue.enqueue('first');
  expect(getPresentedId(queue)).toBe('first');
});

it('keeps a second modal waiting while the first is open', () => {
  const queue = createModalQueue(DISMISSAL_DURATION_MS);
  queue.enqueue('first');
  queue.enqueue('second');
  expect(getPresentedId(queue)).toBe('first');
});

it('presents nothing while a modal is being dismissed', () => {
  const queue = createModalQueue(DISMISSAL_DURATION_MS);
  queue.enqueue('first')();
  queue.enqueue('second');
  jest.advanceTimersByTime(DISMISSAL_DURATION_MS - 1);
  expect(getPresentedId(queue)).toBeNull();
});

it('presents the next modal after the dismissal', () => {
  const queue = createModalQueue(DISMISSAL_DURATION_MS);
  const closeFirst = queue.enqueue('first');
  queue.enqueue('second');
  closeFirst();
  jest.advanceTimersByTime(DISMISSAL_DURATION_MS);
  expect(getPresentedId(queue)).toBe('second');
});

it('presents the next modal at once when a dismissal takes no time', () => {
  const queue = createModalQueue(0);
  const closeFirst = queue.enqueue('first');
  queue.enqueue('second');
  closeFirst();
  expect(getPresentedId(queue)).toBe('second');
});

it('skips a modal that was withdrawn while it waited', () => {
  const queue = createModalQueue(0);
  const closeFirst = queue.enqueue('first');
  queue.enqueue('second')();
  queue.enqueue('third');
  closeFirst();
  expect(getPresentedId(queue)).toBe('third');
});
