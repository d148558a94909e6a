import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

export function isoDate(ms: number): string {
  return new Date(ms).toISOString();
}

/** "just now", "5 minutes ago". */
export function timeAgo(iso: string, nowMs: number): string {
  const then = dayjs(iso);
  return then.isAfter(dayjs(nowMs).subtract(45, 'seconds')) ? 'just now' : then.from(nowMs);
}

/** "7 Jan 2027". */
export function dateText(iso: string): string {
  return dayjs(iso).format('D MMM YYYY');
}

/** "7 Jan 2027, 14:05". */
export function dateTimeText(iso: string): string {
  return dayjs(iso).format('D MMM YYYY, HH:mm');
}
