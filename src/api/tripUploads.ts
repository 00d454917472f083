import type { Credentials } from '../services/tokenStore';
import { serializeTrackPoint } from '../tracking/serializeTrackPoint';
import type { TripUpload, UploadResult, UploadTrip } from '../tracking/uploadQueue';
import type { ApiClient } from './client';
import { ApiError, hasErrorCode } from './errors';

/** These concern the session or the server as a whole, so the next trip would fail too. */
const UNAVAILABLE_STATUSES = [401, 408, 429, 502, 503, 504];

async function sendTrip(api: ApiClient, token: string, upload: TripUpload): Promise<void> {
  const { tripId, batches, isCyclingDominant } = upload;
  // The tracker schedules retries itself, because timers do not run in a suspended app.
  const options = { path: { id: tripId }, token, shouldRetry: false };
  for (const [batchIndex, batch] of batches.entries()) {
    const body = { batchIndex, trackPoints: batch.map(serializeTrackPoint) };
    await api.post('/trips/{id}/points', { ...options, body });
  }
  const body = { batchCount: batches.length, isCyclingDominant };
  await api.post('/trips/{id}/finish', { ...options, body });
}

function classifyFailure(error: unknown): UploadResult {
  if (!(error instanceof ApiError) || UNAVAILABLE_STATUSES.includes(error.status)) {
    return { status: 'unavailable' };
  }
  // An earlier upload succeeded without its response, and the user has deleted the trip since.
  if (hasErrorCode(error, 'trip_deleted')) return { status: 'uploaded' };
  // A 4xx without a message comes from a proxy or a captive portal, not from the API.
  if (error.status >= 500 || error.userMessage === null || hasErrorCode(error, 'missing_batch')) {
    return { status: 'serverError' };
  }
  return { status: 'refused', message: error.userMessage };
}

export function createTripUploader(
  api: ApiClient,
  getCredentials: () => Promise<Credentials | null>,
): UploadTrip {
  return async (upload) => {
    try {
      const credentials = await getCredentials();
      if (credentials?.userId !== upload.userId) return { status: 'unavailable' };
      await sendTrip(api, credentials.token, upload);
      return { status: 'uploaded' };
    } catch (error) {
      return classifyFailure(error);
    }
  };
}
