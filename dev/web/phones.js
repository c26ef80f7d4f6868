function createPhone(width, height, top, bottom) {
  return {width, height, insets: {top, bottom, left: 0, right: 0}};
}

/** The sizes that the dev panel offers. The first is the default. */
export const PHONES = {
  '390x844': createPhone(390, 844, 47, 34),
  '320x568': createPhone(320, 568, 20, 0),
  '430x932': createPhone(430, 932, 59, 34),
};

export const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};
