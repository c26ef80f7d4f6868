import {useState} from 'react';
import {MS_PER_DAY, MS_PER_HOUR} from '../../../src/domain/calendar';
import {Select} from './fields';

const CLOCK_STEPS = {
  'Previous day': -MS_PER_DAY,
  '−1 h': -MS_PER_HOUR,
  '+1 h': MS_PER_HOUR,
  'Next day': MS_PER_DAY,
};

function formatClock(clock) {
  return new Date(clock.getNow()).toLocaleString('en-US', {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: clock.timeZone,
  });
}

export function ClockControls({services: {appLifecycle, clock}}) {
  const [clockText, setClockText] = useState(() => formatClock(clock));
  const timeZones = [
    ...new Set(['UTC', ...Intl.supportedValuesOf('timeZone'), clock.timeZone]),
  ];

  // A user changes the clock in the system settings, then returns to the app.
  function returnToApp() {
    setClockText(formatClock(clock));
    appLifecycle.emitForeground();
  }

  function moveClock(durationMs) {
    clock.advanceTime(durationMs);
    returnToApp();
  }

  function changeTimeZone(timeZone) {
    clock.setTimeZone(timeZone);
    returnToApp();
  }

  return (
    <section>
      <h2>Clock</h2>
      <p>{clockText}</p>
      <div className="controls">
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => moveClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => moveClock(-clock.offsetMs)}>Now</button>
        <Select
          label="Time zone"
          options={timeZones}
          defaultValue={clock.timeZone}
          onChange={changeTimeZone}
        />
      </div>
    </section>
  );
}
