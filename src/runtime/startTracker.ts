import { randomUUID } from 'expo-crypto';

import { createTripUploader } from '../api/tripUploads';
import { createTracker } from '../tracking/createTracker';
import type { Tracker } from '../tracking/tracker';
import type { Runtime } from './createRuntime';

type TrackerContext = Pick<Runtime, 'services' | 'api' | 'session' | 'queryClient'>;

/** Until the session is known, the tracker records for the user stored in its buffer. */
export function startTracker({ services, api, session, queryClient }: TrackerContext): Tracker {
  const tracker = createTracker({
    ...services,
    uploadTrip: createTripUploader(api, session.getCredentials),
    createId: randomUUID,
  });
  session.subscribe((state) => {
    void tracker.setUserId(state.status === 'signedIn' ? state.userId : null);
  });
  tracker.subscribeToUploads(() => void queryClient.invalidateQueries());
  return tracker;
}
