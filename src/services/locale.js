// The start of a BCP 47 tag: language, optional script, region.
const REGION_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/;
const AFTERNOON_HOUR = 13;

export function createLocale() {
  return {
    getRegionCode() {
      const {locale} = new Intl.DateTimeFormat().resolvedOptions();
      return locale.match(REGION_PATTERN)?.[1] ?? null;
    },

    // Hermes applies the locale's convention and ignores the phone's 24-hour setting.
    uses24HourClock() {
      const hourText = new Intl.DateTimeFormat(undefined, {
        hour: 'numeric',
        timeZone: 'UTC',
      }).format(Date.UTC(2000, 0, 1, AFTERNOON_HOUR));
      // NumberFormat writes the hour in the locale's own digits.
      return hourText.includes(new Intl.NumberFormat().format(AFTERNOON_HOUR));
    },
  };
}
