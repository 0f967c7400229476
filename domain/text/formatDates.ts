import { format } from 'date-fns/format';

/** `Sat 9 Jan · 6:15 PM`, in the device's time zone. */
export function formatShortDateTime(isoTime: string): string {
  return format(isoTime, 'EEE d MMM · h:mm a');
}

/** `Sat 9 Jan 2027 · 6:15 PM`, in the device's time zone. */
export function formatFullDateTime(isoTime: string): string {
  return format(isoTime, 'EEE d MMM yyyy · h:mm a');
}

/** `January 2027`, in the device's time zone. */
export function formatMonth(isoTime: string): string {
  return format(isoTime, 'MMMM yyyy');
}
