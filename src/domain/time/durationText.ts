import { formatCount, groupThousands } from '../numberText';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './instant';

function splitDuration(totalSeconds: number) {
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: Math.floor(totalSeconds % SECONDS_PER_MINUTE),
  };
}

/** "8h 30m", "1,904h" or "45m"; under a minute, "12s" or "0h". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours > 0) {
    return minutes > 0 ? `${groupThousands(hours)}h ${minutes}m` : `${groupThousands(hours)}h`;
  }
  if (minutes > 0) {
    return `${minutes}m`;
  }
  return seconds > 0 ? `${seconds}s` : '0h';
}

/** "5:24:12" */
export function formatTimer(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

/** "8 hours and 30 minutes", for speech and screen readers. */
export function formatSpokenDuration(totalSeconds: number): string {
  const { hours, minutes } = splitDuration(totalSeconds);
  const parts = [
    ...(hours > 0 ? [formatCount(hours, 'hour')] : []),
    ...(minutes > 0 ? [formatCount(minutes, 'minute')] : []),
  ];
  return parts.length > 0 ? parts.join(' and ') : 'less than a minute';
}
