import { ApiError, NetworkError } from './errors';
import { createTripUploader } from './tripUploads';

const POINT = { timestampMs: 1_740_960_000_000, lat: 37.5, lon: 127, speedKmh: null, accuracyM: 5 };
const UPLOAD = {
  userId: 'alice',
  tripId: 'trip-1',
  batches: [[POINT], [POINT]],
  isCyclingDominant: true,
};

function createUploader(getCredentials = async () => ({ userId: 'alice', token: 'secret' })) {
  const post = jest.fn();
  return { post, uploadTrip: createTripUploader({ post }, getCredentials) };
}

it('sends the batches in order and then finishes the trip', async () => {
  const { post, uploadTrip } = createUploader();

  const result = await uploadTrip(UPLOAD);

  const trackPoints = [
    { t: '2025-03-03T00:00:00.000Z', lat: 37.5, lon: 127, speedKmh: null, accuracyM: 5 },
  ];
  expect(result).toEqual({ status: 'uploaded' });
  expect(post.mock.calls.map(([path, { body, token }]) => [path, token, body])).toEqual([
    ['/trips/{id}/points', 'secret', { batchIndex: 0, trackPoints }],
    ['/trips/{id}/points', 'secret', { batchIndex: 1, trackPoints }],
    ['/trips/{id}/finish', 'secret', { batchCount: 2, isCyclingDominant: true }],
  ]);
});

it.each([
  ['another account is signed in', async () => ({ userId: 'bob', token: 'other' })],
  ['nobody is signed in', async () => null],
  ['the keychain cannot be read', () => Promise.reject(new Error('locked'))],
])('sends nothing when %s', async (_, getCredentials) => {
  const { post, uploadTrip } = createUploader(getCredentials);

  expect(await uploadTrip(UPLOAD)).toEqual({ status: 'unavailable' });
  expect(post).not.toHaveBeenCalled();
});

it.each([
  [new NetworkError('timeout'), { status: 'unavailable' }],
  [new ApiError(401, 'unauthorized', 'Sign in.'), { status: 'unavailable' }],
  [new ApiError(408, null, null), { status: 'unavailable' }],
  [new ApiError(429, 'rate_limited', 'Wait.'), { status: 'unavailable' }],
  [new ApiError(503, null, null), { status: 'unavailable' }],
  [new ApiError(500, 'internal_error', 'Sorry.'), { status: 'serverError' }],
  [new ApiError(403, null, null), { status: 'serverError' }],
  [new ApiError(409, 'missing_batch', 'Incomplete.'), { status: 'serverError' }],
  [new ApiError(410, 'trip_deleted', 'Deleted.'), { status: 'uploaded' }],
  [new ApiError(422, 'trip_too_long', 'Too long.'), { status: 'refused', message: 'Too long.' }],
])('maps %s to %j', async (error, expectedResult) => {
  const { post, uploadTrip } = createUploader();
  post.mockRejectedValue(error);

  expect(await uploadTrip(UPLOAD)).toEqual(expectedResult);
});
