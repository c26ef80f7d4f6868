function createJsonEntry({file, error, analysis, scenes, matches}) {
  if (error) {
    return {
      file,
      paletteHex: [],
      moodLabel: null,
      scenes: [],
      matches: {},
      error,
    };
  }
  return {
    file,
    paletteHex: analysis.paletteHex,
    moodLabel: analysis.moodLabel,
    scenes,
    matches: Object.fromEntries(
      Object.entries(matches).map(([archetypeId, rankedMatches]) => [
        archetypeId,
        rankedMatches.map(({fragranceId, vibeScore}) => ({
          fragranceId,
          vibeScore,
        })),
      ]),
    ),
  };
}

export function formatJsonReport(scans) {
  return JSON.stringify(scans.map(createJsonEntry), null, 2);
}
