import { ApiError, NetworkError } from '../api/errors';
import { EVENTS_KEY } from '../api/events';
import { fetchAlerts, INBOX_KEY } from '../api/notifications';
import { LOCALES, type Locale } from '../i18n';
import type { PushMessage } from '../services/pushChannel';
import { shownMessageIdsAtom } from '../state/notifications';
import { languageAtom } from '../state/settings';
import type { Runtime } from './createRuntime';

// Ten times the length of the server's alert list.
const MAX_SHOWN_ID_COUNT = 200;
const BROADCAST_KINDS: PushMessage['kind'][] = ['announcement', 'event'];

/** Shows each message once. It runs without React, so it also works after a headless upload. */
export function startMessageDelivery(runtime: Runtime): void {
  const { api, queryClient, restoration, session, store, tracker } = runtime;
  const { notificationCenter, permissions, pushChannel } = runtime.services;
  let isRefreshQueued = false;

  /** A personal message can mean new points, coupons or comments. A batch causes one refresh. */
  function queueRefresh(): void {
    if (isRefreshQueued) return;
    isRefreshQueued = true;
    void Promise.resolve().then(() => {
      isRefreshQueued = false;
      return queryClient.invalidateQueries();
    });
  }

  /** Every open app receives a broadcast at once, so it refetches only what that can change. */
  function refreshAfterBroadcast(): void {
    for (const queryKey of [INBOX_KEY, EVENTS_KEY])
      void queryClient.invalidateQueries({ queryKey });
  }

  async function showMessage(message: PushMessage): Promise<void> {
    const shownIds = store.get(shownMessageIdsAtom);
    if (shownIds.includes(message.id)) return;
    store.set(shownMessageIdsAtom, [...shownIds, message.id].slice(-MAX_SHOWN_ID_COUNT));
    if (BROADCAST_KINDS.includes(message.kind)) refreshAfterBroadcast();
    else queueRefresh();
    const strings = LOCALES[store.get(languageAtom)].notifications;
    const alert = message.kind === 'event' ? labelAdvertising(message, strings) : message;
    await notificationCenter.show(alert, strings.kinds[message.kind]).catch(console.error);
  }

  async function showMissedMessages(): Promise<void> {
    await restoration;
    if ((await permissions.getSnapshot()).notifications.status !== 'granted') return;
    const sessionState = session.getState();
    const messages = await fetchAlerts(api);
    if (session.getState() === sessionState) await Promise.all(messages.map(showMessage));
  }

  pushChannel.onMessage((message) => void showMessage(message));
  tracker.subscribeToUploads(() =>
    showMissedMessages().catch((error: unknown) => {
      // After a failed request, the next upload or foreground delivers the same messages.
      if (!(error instanceof NetworkError || error instanceof ApiError)) console.error(error);
    }),
  );
}

/** Korea requires an advertising alert to start with a label and to say how to opt out. */
function labelAdvertising(message: PushMessage, strings: Locale['notifications']): PushMessage {
  const { label, optOutHint } = strings.advertising;
  return { ...message, title: `${label} ${message.title}`, body: `${message.body}\n${optOutHint}` };
}
