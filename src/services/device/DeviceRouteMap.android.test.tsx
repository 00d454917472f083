import { fireEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';

import {
  isSketchShown,
  layOutRouteMap,
  queryMapView,
  renderRouteMap,
} from '../../../test/renderRouteMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

function renderWithLayout({ hasGoogleMapsApiKey }) {
  Constants.expoConfig.extra = { hasGoogleMapsApiKey };
  renderRouteMap();
  layOutRouteMap();
}

it('draws the sketch and no MapView without a Maps key', () => {
  renderWithLayout({ hasGoogleMapsApiKey: false });

  expect(queryMapView()).toBeNull();
  expect(isSketchShown()).toBe(true);
});

it('keeps the sketch while the tiles have not loaded', () => {
  renderWithLayout({ hasGoogleMapsApiKey: true });

  fireEvent(queryMapView(), 'mapReady');

  expect(isSketchShown()).toBe(true);
});

it('replaces the sketch once the tiles have loaded', () => {
  renderWithLayout({ hasGoogleMapsApiKey: true });

  fireEvent(queryMapView(), 'mapLoaded');

  expect(isSketchShown()).toBe(false);
});
