// Builders for illustration layers and their SVG paths, in a 160 x 160 view box.

export function createFill(color, ...paths) {
  return {d: paths.join(''), fill: color};
}

export function createStroke(color, strokeWidth, ...paths) {
  return {
    d: paths.join(''),
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
  };
}

export function drawCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function drawRect(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Ground or water from `y` down, with one wave of `amplitude` along its top. */
export function drawHill(y, amplitude) {
  return `M0 ${y}Q40 ${y - amplitude} 80 ${y}T160 ${y}V160H0Z`;
}

export function drawPine(x, baseY, height) {
  const step = height / 3;
  const reach = height / 5;
  const notch = reach / 2;
  const rightSide = `l${reach} ${step}h${-notch}l${reach} ${step}h${-notch}l${reach} ${step}`;
  const leftSide = `l${reach} ${-step}h${-notch}l${reach} ${-step}h${-notch}`;
  return `M${x} ${baseY - height}${rightSide}h${-4 * reach}${leftSide}Z`;
}

export function drawBlossom(x, y, radius) {
  return [0, 1, 2, 3, 4]
    .map(petalIndex => (2 * Math.PI * petalIndex) / 5)
    .map(angle =>
      drawCircle(
        x + 0.58 * radius * Math.sin(angle),
        y - 0.58 * radius * Math.cos(angle),
        0.45 * radius,
      ),
    )
    .join('');
}
