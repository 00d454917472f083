import { waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../../test/tracking/createTestPhone';

/** Records `tripCount` trips offline, 6 hours apart. */
async function createPhoneWithTrips(tripCount) {
  const phone = await createTestPhone();
  phone.setOnline(false);
  for (let index = 0; index < tripCount; index += 1) {
    await phone.completeDrive();
    phone.nowMs += 6 * 3_600_000;
  }
  return { phone, tripIds: phone.getSnapshot().pendingTrips.map(({ id }) => id) };
}

/** Goes online and waits for exactly one pass over the queue. */
async function reconnectPhone(phone) {
  phone.setOnline(true);
  await waitFor(() => expect(phone.uploadTrip).toHaveBeenCalled());
  await new Promise(setImmediate);
}

it('uploads a finished trip before the background handler resolves', async () => {
  const phone = await createTestPhone();

  await phone.completeDrive();

  expect(phone.listUploads()).toMatchObject([{ userId: 'alice' }]);
  expect(phone.getSnapshot().pendingTrips).toEqual([]);
});

it('splits a trip into batches of 1,000 points', async () => {
  const phone = await createTestPhone();

  await phone.play(phone.beginDrive().move(36, 1900).stand(185));

  expect(phone.listUploads()[0].batches.map((batch) => batch.length)).toEqual([1000, 1000, 102]);
});

it('uploads a week of offline trips in order on reconnect', async () => {
  const { phone, tripIds } = await createPhoneWithTrips(28);

  await reconnectPhone(phone);

  expect(tripIds).toHaveLength(28);
  expect(phone.listUploads().map(({ tripId }) => tripId)).toEqual(tripIds);
  expect(phone.getSnapshot().pendingTrips).toEqual([]);
});

it('notifies subscribers of an uploaded trip', async () => {
  const { phone, tripIds } = await createPhoneWithTrips(1);
  const listener = jest.fn();
  phone.tracker.subscribeToUploads(listener);

  await reconnectPhone(phone);

  expect(listener.mock.calls).toEqual([tripIds]);
});

it('waits for an upload subscriber before the background handler resolves', async () => {
  const phone = await createTestPhone();
  let isSubscriberDone = false;
  phone.tracker.subscribeToUploads(async () => {
    await waitFor(() => expect(phone.getSnapshot().pendingTrips).toEqual([]));
    await new Promise(setImmediate);
    isSubscriberDone = true;
  });

  await phone.completeDrive();

  expect(isSubscriberDone).toBe(true);
});

it('repeats the identical upload after a lost response and a restart', async () => {
  const { phone } = await createPhoneWithTrips(1);
  phone.uploadTrip.mockResolvedValueOnce({ status: 'unavailable' });
  await reconnectPhone(phone);

  phone.restart();
  await phone.tracker.uploadPendingTrips();

  const [firstUpload, secondUpload] = phone.listUploads();
  expect(secondUpload).toEqual(firstUpload);
});

it('sends a trip once when uploads are requested concurrently', async () => {
  const { phone } = await createPhoneWithTrips(1);

  phone.setOnline(true);
  await Promise.all([phone.tracker.uploadPendingTrips(), phone.tracker.uploadPendingTrips()]);

  expect(phone.uploadTrip).toHaveBeenCalledTimes(1);
});

it('keeps every trip while the server is unavailable', async () => {
  const { phone } = await createPhoneWithTrips(2);
  phone.uploadTrip.mockResolvedValue({ status: 'unavailable' });

  await reconnectPhone(phone);

  expect(phone.uploadTrip).toHaveBeenCalledTimes(1);
  expect(phone.getSnapshot().pendingTrips).toHaveLength(2);
});

it('retries from the background handler once the delay has passed', async () => {
  const phone = await createTestPhone();
  phone.uploadTrip.mockResolvedValueOnce({ status: 'unavailable' });
  await phone.completeDrive();

  await phone.play(phone.beginRecording().loseSignal(10, 0).setActivity('walking'));
  expect(phone.uploadTrip).toHaveBeenCalledTimes(1);

  await phone.play(phone.beginRecording().loseSignal(30, 0).setActivity('stationary'));
  expect(phone.uploadTrip).toHaveBeenCalledTimes(2);
});

it.each([
  [{ status: 'refused', message: 'Too many points.' }, 'Too many points.'],
  [{ status: 'serverError' }, null],
])('uploads the next trip after the result %j', async (result, refusalMessage) => {
  const { phone, tripIds } = await createPhoneWithTrips(2);
  phone.uploadTrip.mockResolvedValueOnce(result);

  await reconnectPhone(phone);

  expect(phone.getSnapshot().pendingTrips).toMatchObject([{ id: tripIds[0], refusalMessage }]);
});

it('does not retry a refused trip', async () => {
  const { phone } = await createPhoneWithTrips(1);
  phone.uploadTrip.mockResolvedValue({ status: 'refused', message: 'Too many points.' });
  await reconnectPhone(phone);

  await phone.tracker.uploadPendingTrips();

  expect(phone.uploadTrip).toHaveBeenCalledTimes(1);
});

it('removes a discarded trip', async () => {
  const { phone, tripIds } = await createPhoneWithTrips(2);

  await phone.tracker.discardPendingTrip(tripIds[0]);

  expect(phone.getSnapshot().pendingTrips).toMatchObject([{ id: tripIds[1] }]);
});

it("neither shows nor uploads another account's trips", async () => {
  const { phone } = await createPhoneWithTrips(1);
  await phone.tracker.setUserId('bob');

  phone.setOnline(true);
  await phone.tracker.uploadPendingTrips();

  expect(phone.getSnapshot().pendingTrips).toEqual([]);
  expect(phone.uploadTrip).not.toHaveBeenCalled();
});

it('uploads a trip cut short by a sign-out when its owner signs in again', async () => {
  const phone = await createTestPhone();
  await phone.play(phone.beginDrive());
  await phone.tracker.setUserId(null);

  await phone.tracker.setUserId('alice');
  await phone.tracker.uploadPendingTrips();

  expect(phone.listUploads()).toMatchObject([{ userId: 'alice' }]);
});

it('stops a running upload when the account changes', async () => {
  const { phone } = await createPhoneWithTrips(2);
  phone.uploadTrip.mockImplementationOnce(async () => {
    await phone.tracker.setUserId('bob');
    return { status: 'uploaded' };
  });

  await reconnectPhone(phone);

  expect(phone.uploadTrip).toHaveBeenCalledTimes(1);
});
