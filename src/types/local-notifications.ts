export interface LocalNotification {
  title: string;
  body: string;
  /** When to show it, in milliseconds since the epoch. */
  showAtMs: number;
}

export interface LocalNotifications {
  /** Asks if the system still allows that. Resolves to false when notifications are refused. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Cancels every scheduled notification and schedules `notifications`. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Defined where the system delays notifications until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}
