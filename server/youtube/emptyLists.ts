import { Failure } from '@/server/failure';
import type { Log } from '@/server/log';

/** In place of a body: YouTube said that it has no such chart. An empty list may mean the same, or be a slip. */
export const NO_SUCH_CHART = Symbol('no such chart');

/** Logs a list that came empty though it must have rows, and gives the failure that it counts as. */
export function reportEmptyList(log: Log): Failure {
    log('YouTube sent an empty list where there should be videos. That counts as a failure.');
    return new Failure('youtube_unavailable');
}
