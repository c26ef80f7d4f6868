export class FakeLocale {
  regionCode = 'US';
  is24HourClock = false;

  getRegionCode() {
    return this.regionCode;
  }

  uses24HourClock() {
    return this.is24HourClock;
  }
}
