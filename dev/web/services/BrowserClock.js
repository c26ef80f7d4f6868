import {FakeClock} from '../../fakes/FakeClock';

const OFFSET_KEY = 'clock:offsetMs';

/** A running clock that the dev panel can move. Its offset survives a reload. */
export class BrowserClock extends FakeClock {
  offsetMs = Number(localStorage.getItem(OFFSET_KEY));

  constructor() {
    super({timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone});
  }

  getNow() {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs) {
    this.offsetMs += durationMs;
    localStorage.setItem(OFFSET_KEY, this.offsetMs);
  }
}
