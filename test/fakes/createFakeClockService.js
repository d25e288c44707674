/**
 * A clock that follows `Date.now()`, and so Jest's fake timers. Given `now`, it instead stands still
 * until `setNow` or `advance`.
 */
export function createFakeClockService({
  now = null,
  timeZone = 'America/Denver',
  uses24HourClock = false,
} = {}) {
  const settings = { now, timeZone, uses24HourClock };
  const getNow = () => settings.now ?? Math.floor(Date.now() / 1000);
  return {
    getNow,
    getTimeZone: () => settings.timeZone,
    uses24HourClock: () => settings.uses24HourClock,

    setNow: instant => Object.assign(settings, { now: instant }),
    advance: seconds => Object.assign(settings, { now: getNow() + seconds }),
    setTimeZone: zone => Object.assign(settings, { timeZone: zone }),
    setUses24HourClock: isOn => Object.assign(settings, { uses24HourClock: isOn }),
  };
}
