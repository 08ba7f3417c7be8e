/** A sample in display units. A null `y` breaks the line. */
export interface ChartPoint {
  x: number;
  y: number | null;
}

export type ChartDomain = [min: number, max: number];

/** A horizontal band, such as the corridor. */
export interface ChartBand {
  min: number;
  max: number;
}

/** A labelled position on the x axis. */
export interface ChartMarker {
  x: number;
  label: string;
}

export interface ChartBar {
  label: string;
  /** Null draws an empty bar. */
  value: number | null;
  valueLabel: string;
  caption?: string;
}
