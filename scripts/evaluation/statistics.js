export function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values) {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function computeShare(items, predicate) {
  return items.filter(predicate).length / items.length;
}

export function countMostFrequent(values) {
  const counts = new Map();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return Math.max(...counts.values());
}
