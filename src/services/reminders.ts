export interface Reminder {
  /** Phone time of delivery, in milliseconds since the Unix epoch. */
  deliverAtMs: number;
  title: string;
  body: string;
}

/** Local notifications that open the quiz. The system delivers them while the app is closed. */
export interface Reminders {
  /** `channelName` labels the reminders in the Android notification settings. */
  replaceAll(reminders: Reminder[], channelName: string): Promise<void>;
  cancelAll(): Promise<void>;
}
