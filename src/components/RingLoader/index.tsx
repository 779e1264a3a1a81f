import type {ReactElement} from 'react';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import {useRing} from 'data/hooks/useRing';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {retryRequested} from 'data/redux/slices/connection';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';

interface RingLoaderProps {
  ringId: string;
  children: (view: RingView) => ReactElement;
}

/** Renders a ring's screen once the ring is on this phone, and until then its loading or error state. */
export function RingLoader({ringId, children}: RingLoaderProps): ReactElement {
  const view = useRing(ringId);
  return view ? children(view) : <MissingRing ringId={ringId} />;
}

function MissingRing({ringId}: {ringId: string}): ReactElement {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.rings.unavailableIds.includes(ringId));
  const isOffline = useAppSelector(selectIsOffline);
  let content = <Skeleton rowCount={6} />;
  if (isUnavailable) {
    content = (
      <EmptyState
        illustration="bow"
        title={t('rings.unavailableTitle')}
        message={t('rings.unavailableMessage')}
      />
    );
  } else if (isOffline) {
    content = <ErrorState code="network" onRetry={() => dispatch(retryRequested())} />;
  }
  return <Screen header={<Header />}>{content}</Screen>;
}
