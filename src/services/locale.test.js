import {createLocale} from './locale';

function setDefaultLocale(localeTag) {
  for (const formatName of ['DateTimeFormat', 'NumberFormat']) {
    const Format = Intl[formatName];
    jest
      .spyOn(Intl, formatName)
      .mockImplementation((_, options) => new Format(localeTag, options));
  }
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', 'US'],
  ['pt-BR', 'BR'],
  ['zh-Hant-TW', 'TW'],
  ['de-DE-u-ca-buddhist', 'DE'],
  ['es-419', null],
  ['fr', null],
])('getRegionCode maps %s to %s', (localeTag, expected) => {
  setDefaultLocale(localeTag);
  expect(createLocale().getRegionCode()).toBe(expected);
});

test.each([
  ['en-US', false],
  ['ar-EG', false],
  ['de-DE', true],
  ['fa-IR', true],
  ['en-US-u-hc-h23', true],
])('uses24HourClock for %s is %s', (localeTag, expected) => {
  setDefaultLocale(localeTag);
  expect(createLocale().uses24HourClock()).toBe(expected);
});
