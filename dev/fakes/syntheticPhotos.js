const URI_PREFIX = 'synthetic://';

/** Returns a photo of equal horizontal stripes. Its uri lists the colors for FakeImageProcessor. */
export function createSyntheticPhoto(hexColors) {
  const path = hexColors.map(hexColor => hexColor.slice(1)).join('-');
  return {uri: URI_PREFIX + path, width: 4000, height: 3000};
}

/** Returns one `[red, green, blue]` for each stripe. Throws for any other uri. */
export function parseSyntheticColors(uri) {
  if (!uri.startsWith(URI_PREFIX)) {
    throw new Error(`uri must start with ${URI_PREFIX}, got ${uri}`);
  }
  return uri
    .slice(URI_PREFIX.length)
    .split('-')
    .map(hex => hex.match(/../g).map(channel => parseInt(channel, 16)));
}

const STRIPE_COLORS = {
  beach: ['#BFE3F5', '#6FBCE0', '#2A9BB5', '#F4F1E8', '#E6D3A8'],
  forest: ['#A9C47F', '#5C8A4A', '#2F5233', '#1E3323', '#5B4632'],
  sunset: ['#5A3050', '#C8503C', '#F08A3C', '#FFC46B', '#3A2226'],
  night: ['#0B1026', '#1B2447', '#2E2A4F', '#14141A', '#C9A45C'],
  room: ['#EAD9BF', '#C99A62', '#A5612F', '#6E3F22', '#3F2A1D'],
  flowers: ['#F7C6D9', '#EE6FA3', '#C2185B', '#FFD54A', '#5E9B4B'],
  snow: ['#F4F7FB', '#E1EAF4', '#C9D9EA', '#FFFFFF', '#AFC3D8'],
  suit: ['#15161A', '#24262C', '#3A3C42', '#1B1C22', '#E8E8EA'],
  blank: ['#000000'],
};

export const SYNTHETIC_PHOTOS = {
  ...Object.fromEntries(
    Object.entries(STRIPE_COLORS).map(([name, hexColors]) => [
      name,
      createSyntheticPhoto(hexColors),
    ]),
  ),
  corrupt: {uri: 'file:///corrupt.jpg', width: 4000, height: 3000},
};
