import dayjs from 'dayjs';

/** An ISO 8601 string, or milliseconds since the Unix epoch. */
export type DateInput = string | number;

/** The calendar day in the device's time zone: "9 Jan 2027". */
export function formatDay(date: DateInput): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatTime(date: DateInput): string {
  return dayjs(date).format('HH:mm');
}
