export interface ChartItem {
  key: string | number;
  name: string;
  /** What a screen reader says in place of the bar. */
  spoken: string;
  count: number;
  color: string;
}

/** The count that fills a chart's scale. */
export const scaleOf = (items: ChartItem[]) =>
  items.reduce((most, { count }) => Math.max(most, count), 1);
