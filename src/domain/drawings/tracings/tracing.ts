import type { Shape } from '../drawing';
import type { Panel } from '../panels';
import type { Spot } from '../spots';
import type { Callout } from '../undercarriage';

/** In a box 600 units square. Front is up and left is on the left. */
interface Tracing {
  shapes: Shape[];
  /** A point on each part, by its name. */
  anchors: Record<string, Spot>;
}

export interface BodyTracing extends Tracing {
  /** Each panel's name, and where its paint figure goes. */
  panels: Record<Panel, [name: string, ...Spot]>;
}

export interface UnderTracing extends Tracing {
  /** By the part that each points to. */
  callouts: Record<string, Callout>;
}
