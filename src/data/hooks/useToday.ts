import {useEffect, useState} from 'react';
import {toCalendarDate} from 'i18n/format';

const CHECK_INTERVAL_MS = 15_000;

/** The phone's date, YYYY-MM-DD. It polls, since a timer set for midnight misses a change of time zone. */
export function useToday(): string {
  const [today, setToday] = useState(() => toCalendarDate(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setToday(toCalendarDate(new Date())), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
