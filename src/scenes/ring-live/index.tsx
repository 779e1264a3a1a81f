import type {ReactElement} from 'react';
import {RingLoader} from 'components/RingLoader';
import type {ScreenProps} from 'navigation/types';
import {ScoredRing} from './scored';

export function RingLiveScreen({route}: ScreenProps<'RingLive'>): ReactElement {
  const {ringId} = route.params;
  return <RingLoader ringId={ringId}>{view => <ScoredRing key={ringId} view={view} />}</RingLoader>;
}
