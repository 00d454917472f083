import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { quizReminderEnabledAtom } from '../../state/quiz';
import { MINUTE_MS } from '../../utils/time';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useLocale } from '../useLocale';
import { useRuntime } from '../useRuntime';
import { listQuizzes, type QuizSnapshot } from './quizSnapshot';
import { getQuizQueryOptions } from './useQuizSnapshot';

// Phones deliver scheduled notifications late.
const REMINDER_LEAD_TIME_MS = 5 * MINUTE_MS;

function selectReminderTimes(snapshot: QuizSnapshot) {
  // Rounded, so that network latency does not reschedule the reminders.
  const clockOffsetMs = Math.round(snapshot.clockOffsetMs / MINUTE_MS) * MINUTE_MS;
  return listQuizzes(snapshot).map(({ theme, startsAt }) => ({
    theme,
    deliverAtMs: Date.parse(startsAt) - REMINDER_LEAD_TIME_MS - clockOffsetMs,
  }));
}

/** Keeps one reminder scheduled for each known quiz, while they are allowed and switched on. */
export function useQuizReminders(): void {
  const runtime = useRuntime();
  const { clock, reminders } = runtime.services;
  const { reminder: strings } = useLocale().quiz;
  const isSwitchedOn = useAtomValue(quizReminderEnabledAtom);
  const permission = useNotificationPermission()?.status;
  const { data: reminderTimes } = useQuery({
    ...getQuizQueryOptions(runtime),
    select: selectReminderTimes,
  });

  useEffect(() => {
    if (permission === undefined) return;
    if (!isSwitchedOn || permission !== 'granted') {
      reminders.cancelAll().catch(console.error);
    } else if (reminderTimes) {
      const futureReminders = reminderTimes
        .filter(({ deliverAtMs }) => deliverAtMs > clock.now())
        .map(({ theme, deliverAtMs }) => ({
          deliverAtMs,
          title: strings.notificationTitle,
          body: strings.notificationBody(theme),
        }));
      reminders.replaceAll(futureReminders, strings.channelName).catch(console.error);
    }
  }, [clock, isSwitchedOn, permission, reminders, reminderTimes, strings]);
}
