export class FakeLocale {
  regionCode = 'US';
  is24HourClock = false;
  isFailing = false;

  getRegionCode() {
    return this.regionCode;
  }

  uses24HourClock() {
    // Settings calls this while it renders, so the error reaches the error boundary.
    if (this.isFailing) {
      throw new Error('uses24HourClock failed: isFailing is true');
    }
    return this.is24HourClock;
  }
}
