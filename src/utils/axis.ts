/** Two to five round whole numbers that enclose `low` to `high`. */
export function roundTicks(low: number, high: number): number[] {
  const rough = Math.max(1, (high - low) / 3);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(2, Math.ceil(high / step) - first + 1);
  return Array.from({ length: count }, (_, i) => (first + i) * step);
}
