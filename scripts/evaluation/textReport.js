import {computeAccuracyFigures, computeVarietyFigures} from './figures';
import {computeMean} from './statistics';

const TITLE_WIDTH = 54;

const FIGURE_ROWS = [
  ['fittingFamily', 'Top-3 results whose main family fits', '>= 75%'],
  ['clashingFamily', 'Top-3 results whose main family clashes', '<= 2%'],
  ['mostFrequentFragrance', 'Scans with the most frequent fragrance', '<= 10%'],
  ['distinctFragrances', 'Distinct fragrances, share of top-3 slots', '>= 45%'],
  ['chosenStyle', 'Top-3 results in the chosen style or unisex', '>= 90%'],
  ['archetypeFamily', "Top-3 results in the archetype's 3 families", ''],
  ['mostCommonMood', 'Photos with the most common mood label', '<= 25%'],
  ['sceneAccuracy', 'Scene top-1', '>= 80%'],
  [
    'namedScenePrecision',
    'Precision of the scenes named to the user',
    '>= 90%',
  ],
  ['namedScene', 'Photos whose scene is named', ''],
];

function formatRow(title, value, target = '') {
  return `${title.padEnd(TITLE_WIDTH)}${value.padStart(7)}  ${target}`.trimEnd();
}

function formatPercent(share) {
  return Number.isNaN(share) ? 'n/a' : `${(100 * share).toFixed(1)}%`;
}

function formatPaletteRows(scans) {
  return Object.keys(scans[0].paletteErrors).map(method =>
    formatRow(
      `Palette error, mean CIEDE2000: ${method}`,
      computeMean(scans.map(scan => scan.paletteErrors[method])).toFixed(2),
      method === 'Tincture' ? '<= Celebi' : '',
    ),
  );
}

function formatFigureRows(scans) {
  const labelledScans = scans.filter(scan => scan.labels);
  const hasLabels = labelledScans.length > 0;
  const figures = {
    ...computeVarietyFigures(scans),
    ...(hasLabels && computeAccuracyFigures(labelledScans)),
  };
  return [
    ...FIGURE_ROWS.filter(([key]) => key in figures).map(
      ([key, title, target]) =>
        formatRow(title, formatPercent(figures[key]), target),
    ),
    ...(hasLabels ? formatPaletteRows(labelledScans) : []),
  ];
}

function formatScanRow({file, error, analysis}) {
  const summary = error
    ? `unreadable: ${error}`
    : [
        analysis.moodLabel.padEnd(20),
        (analysis.sceneLabel ?? '-').padEnd(14),
        ...analysis.paletteHex,
      ].join(' ');
  return `${file.padEnd(TITLE_WIDTH)} ${summary}`;
}

export function formatTextReport(scans) {
  const readableScans = scans.filter(scan => !scan.error);
  return [
    ...scans.map(formatScanRow),
    '',
    `${readableScans.length} of ${scans.length} images analyzed`,
    ...(readableScans.length > 0 ? formatFigureRows(readableScans) : []),
  ].join('\n');
}
