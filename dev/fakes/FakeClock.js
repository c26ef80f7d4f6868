const DEFAULT_NOW = Date.parse('2027-06-07T12:00:00Z');

/** A clock that moves only when told to. `timeZone` is an IANA name. */
export class FakeClock {
  constructor({now = DEFAULT_NOW, timeZone = 'UTC'} = {}) {
    this.setNow(now);
    this.setTimeZone(timeZone);
  }

  getNow() {
    return this.now;
  }

  getUtcOffsetMinutes(timestamp) {
    // The text ends in "GMT+05:30", or in "GMT" for no offset.
    const [, sign, hours = 0, minutes = 0] = this.offsetFormat
      .format(timestamp)
      .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
    const offsetMinutes = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? -offsetMinutes : offsetMinutes;
  }

  setNow(now) {
    this.now = now;
  }

  advanceTime(durationMs) {
    this.now += durationMs;
  }

  setTimeZone(timeZone) {
    this.timeZone = timeZone;
    this.offsetFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
  }
}
