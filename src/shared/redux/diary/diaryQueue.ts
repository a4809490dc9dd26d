import { createTaskQueue, type TaskQueue } from '../../domain/createTaskQueue';

/** Orders diary operations. Loading the history delays only the operations that need it. */
export interface DiaryQueue {
  /** For writes that affect neither readings nor doses. */
  runWrite: TaskQueue;
  runHistoryLoad: TaskQueue;
  /** Waits for earlier history loads and writes, and blocks both. */
  runExclusive: TaskQueue;
}

export function createDiaryQueue(): DiaryQueue {
  const runWrite = createTaskQueue();
  const runHistoryLoad = createTaskQueue();
  return { runWrite, runHistoryLoad, runExclusive: task => runHistoryLoad(() => runWrite(task)) };
}
