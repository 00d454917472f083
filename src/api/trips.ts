import type { ApiClient } from './client';
import type { Schemas } from './types';

export type TripMode = Schemas['TripMode'];
export type TripListItem = Schemas['TripListItem'];
export type TripPage = Schemas['TripPage'];
export type TripDayTotals = Schemas['TripDayTotals'];
export type TripDetail = Schemas['TripDetailResponse'];
export type DrivingEvent = Schemas['DrivingEventResponse'];
export type ParkingSpot = Schemas['ParkingSpotResponse'];

export function fetchTrips(api: ApiClient, cursor: string | undefined): Promise<TripPage> {
  return api.get('/trips', { query: { cursor } });
}

export function fetchTrip(api: ApiClient, id: string): Promise<TripDetail> {
  return api.get('/trips/{id}', { path: { id } });
}

export function changeTripMode(api: ApiClient, id: string, mode: TripMode): Promise<TripDetail> {
  return api.patch('/trips/{id}/mode', { path: { id }, body: { mode } });
}

export function deleteTrip(api: ApiClient, id: string): Promise<void> {
  return api.delete('/trips/{id}', { path: { id } });
}

export async function fetchParkingSpot(api: ApiClient): Promise<ParkingSpot | null> {
  return (await api.get('/parking')).spot;
}
