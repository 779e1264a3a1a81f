import type {ReactElement} from 'react';
import {RingLoader} from 'components/RingLoader';
import type {ScreenProps} from 'navigation/types';
import {BracketRing} from 'scenes/ring-bracket';
import {ScoredRing} from './scored';

export function RingLiveScreen({route}: ScreenProps<'RingLive'>): ReactElement {
  const {ringId} = route.params;
  return (
    <RingLoader ringId={ringId}>
      {view =>
        view.ring.format === 'bracket' ? (
          <BracketRing key={ringId} view={view} />
        ) : (
          <ScoredRing key={ringId} view={view} />
        )
      }
    </RingLoader>
  );
}
