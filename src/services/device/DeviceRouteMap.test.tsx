import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';

import {
  isSketchShown,
  layOutRouteMap,
  queryMapView,
  renderRouteMap,
} from '../../../test/renderRouteMap';
import { themePreferenceAtom } from '../../state/settings';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

beforeEach(() => getDefaultStore().set(themePreferenceAtom, 'light'));

it('draws the sketch and no MapView before it has a size', () => {
  renderRouteMap();

  expect(queryMapView()).toBeNull();
  expect(isSketchShown()).toBe(true);
});

it('replaces the sketch with Apple Maps once that is ready, without a key or tiles', () => {
  renderRouteMap();
  layOutRouteMap();

  fireEvent(queryMapView(), 'mapReady');

  expect(isSketchShown()).toBe(false);
});

it('dashes only the segment without signal', () => {
  renderRouteMap();
  layOutRouteMap();

  const polylines = screen.UNSAFE_getAllByType('Polyline');

  expect(polylines.map(({ props }) => props.lineDashPattern)).toEqual([undefined, [2, 10]]);
});

it('centres each marker on its coordinate', () => {
  renderRouteMap();
  layOutRouteMap();

  expect(screen.UNSAFE_getByType('Marker').props).toMatchObject({
    coordinate: { latitude: 37.52, longitude: 127.03 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

it("follows the app's theme", () => {
  renderRouteMap();
  layOutRouteMap();

  act(() => getDefaultStore().set(themePreferenceAtom, 'dark'));

  expect(queryMapView().props.userInterfaceStyle).toBe('dark');
});

it('mounts no MapView without coordinates', () => {
  renderRouteMap({ segments: [], markers: [] });

  layOutRouteMap();

  expect(queryMapView()).toBeNull();
});
