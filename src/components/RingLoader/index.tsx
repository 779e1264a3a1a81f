import {useMemo, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import {useRing} from 'data/hooks/useRing';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {getCreatedRingId} from 'data/redux/projection';
import {selectIsOffline, selectOwnCommands} from 'data/redux/selectors';
import {retryRequested} from 'data/redux/slices/connection';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {numberDuplicateNames} from './duplicateNames';

interface RingLoaderProps {
  ringId: string;
  children: (view: RingView) => ReactElement;
}

/** Renders a ring's screen once the ring is on this phone, and until then its loading or error state. */
export function RingLoader({ringId, children}: RingLoaderProps): ReactElement {
  const storedView = useRing(ringId);
  const storedCompetitors = storedView?.competitors;
  const competitors = useMemo(
    () => numberDuplicateNames(storedCompetitors ?? []),
    [storedCompetitors],
  );
  const view = useMemo(() => storedView && {...storedView, competitors}, [storedView, competitors]);
  return view ? children(view) : <MissingRing ringId={ringId} />;
}

function MissingRing({ringId}: {ringId: string}): ReactElement {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.rings.unavailableIds.includes(ringId));
  const isOffline = useAppSelector(selectIsOffline);
  const navigation = useAppNavigation();
  // A pending creation would have given the ring a view, so this one is refused or held.
  const isCreationRefused = useAppSelector(state =>
    selectOwnCommands(state).some(command => getCreatedRingId(command) === ringId),
  );
  let content = <Skeleton rowCount={6} />;
  if (isCreationRefused) {
    content = (
      <EmptyState
        illustration="bow"
        title={t('unsent.ringNotSavedTitle')}
        message={t('unsent.ringNotSavedMessage')}>
        <Button label={t('home.review')} onPress={() => navigation.navigate('Unsent')} />
      </EmptyState>
    );
  } else if (isUnavailable) {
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
