/** More than the longest list. An entry is a PNG of 10 to 100 KB. */
export const THUMBNAIL_CACHE_SIZE = 150;

/** In order of use, oldest first. */
const urisByKey = new Map<string, string>();
const pendingJobs = new Set<() => void>();
let isJobScheduled = false;

export function getCachedThumbnail(key: string): string | undefined {
  return urisByKey.get(key);
}

function storeThumbnail(key: string, uri: string): void {
  urisByKey.delete(key);
  urisByKey.set(key, uri);
  const [oldestKey] = urisByKey.keys();
  if (urisByKey.size > THUMBNAIL_CACHE_SIZE && oldestKey !== undefined) {
    urisByKey.delete(oldestKey);
  }
}

function scheduleNextJob(): void {
  if (isJobScheduled || pendingJobs.size === 0) {
    return;
  }
  isJobScheduled = true;
  setTimeout(() => {
    const [job] = pendingJobs;
    isJobScheduled = false;
    if (job) {
      pendingJobs.delete(job);
      scheduleNextJob();
      job();
    }
  }, 0);
}

/**
 * Passes the image for `key` to `onReady`. Missing images are rendered one to a task, so that a long
 * list leaves time for touches and frames. Returns a function that cancels the request.
 */
export function requestThumbnail(
  key: string,
  renderUri: () => string,
  onReady: (uri: string) => void
): () => void {
  const job = (): void => {
    const uri = urisByKey.get(key) ?? renderUri();
    storeThumbnail(key, uri);
    onReady(uri);
  };
  if (urisByKey.has(key)) {
    job();
  } else {
    pendingJobs.add(job);
    scheduleNextJob();
  }
  return () => pendingJobs.delete(job);
}
