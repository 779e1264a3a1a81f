import {useEffect, useState, type ReactElement} from 'react';
import {Pill} from 'components/Pill';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {t} from 'i18n';

/** On a good signal a command is confirmed within this time, and the mark never appears. */
const APPEARANCE_DELAY_MS = 600;

/** Mount it while something is saved only on this phone. */
export function PendingPill(): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOffline || isOverdue ? <Pill icon="clock-outline" text={t('rings.pending')} /> : null;
}
