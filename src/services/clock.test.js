import {NativeModules} from 'react-native';
import {createClock} from './clock';

const TIMESTAMP = Date.UTC(2027, 5, 7, 12);

afterEach(() => {
  jest.useRealTimers();
});

test('getNow returns the system time', () => {
  jest.useFakeTimers({now: TIMESTAMP});

  expect(createClock().getNow()).toBe(TIMESTAMP);
});

test('getUtcOffsetMinutes queries the OS for the given instant', () => {
  const getUtcOffsetMinutes = jest.fn(() => 330);
  NativeModules.TinctureClock = {getUtcOffsetMinutes};

  expect(createClock().getUtcOffsetMinutes(TIMESTAMP)).toBe(330);
  expect(getUtcOffsetMinutes).toHaveBeenCalledWith(TIMESTAMP);
});

test('getUtcOffsetMinutes follows a time zone change', () => {
  const getUtcOffsetMinutes = jest.fn(() => 120);
  NativeModules.TinctureClock = {getUtcOffsetMinutes};
  const clock = createClock();
  clock.getUtcOffsetMinutes(TIMESTAMP);

  getUtcOffsetMinutes.mockReturnValue(-240);

  expect(clock.getUtcOffsetMinutes(TIMESTAMP)).toBe(-240);
});
