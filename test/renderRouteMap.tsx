import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { DeviceRouteMap } from '../src/services/device/DeviceRouteMap';

const START = { lat: 37.5, lon: 127 };
const STATION = { lat: 37.51, lon: 127.01 };
const END = { lat: 37.52, lon: 127.03 };
const ROUTE = {
  segments: [
    { coordinates: [START, STATION], isGap: false },
    { coordinates: [STATION, END], isGap: true },
  ],
  markers: [{ id: 'end', coordinate: END, accessibilityLabel: 'Parked here', element: <View /> }],
  routeColor: '#5457e6',
};

export function renderRouteMap(props = {}) {
  render(<DeviceRouteMap {...ROUTE} {...props} />);
}

export function layOutRouteMap() {
  fireEvent(screen.getByTestId('route-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
}

/** The test must mock react-native-maps with host components of the same names. */
export function queryMapView() {
  return screen.UNSAFE_queryByType('MapView');
}

export function isSketchShown() {
  return screen.queryByRole('img', { name: 'Parked here' }) !== null;
}
