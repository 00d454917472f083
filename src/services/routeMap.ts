import type { ComponentType, ReactElement } from 'react';

import type { Coordinate } from '../utils/geo';

export interface RouteSegment {
  coordinates: Coordinate[];
  /** True for a stretch without signal, which is drawn dashed. */
  isGap: boolean;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Drawn centred on `coordinate`. */
  element: ReactElement;
}

export interface RouteMapProps {
  segments: RouteSegment[];
  markers: MapMarker[];
  routeColor: string;
  /** Whether the user can pan and zoom. Keep it off inside a scroll view. */
  isInteractive?: boolean;
  /** Height at the top that is covered by the status bar and controls. */
  topInset?: number;
}

/** Fills its parent and fits the viewport to the segments and markers. */
export type RouteMapComponent = ComponentType<RouteMapProps>;
