import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createDirectionsUrl } from '../../utils/directionsUrl';
import type { Coordinate } from '../../utils/geo';

/** Fails if the phone has no maps app. */
export function useDirections(): UseMutationResult<true, Error, Coordinate> {
  return useMutation({
    mutationFn: (coordinate) => openURL(createDirectionsUrl(coordinate, Platform.OS)),
  });
}
