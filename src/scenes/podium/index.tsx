import type {ReactElement} from 'react';
import {RingLoader} from 'components/RingLoader';
import type {ScreenProps} from 'navigation/types';
import {FinalResults} from './FinalResults';
import {OpenRingState} from './OpenRingState';

export function PodiumScreen({route}: ScreenProps<'Podium'>): ReactElement {
  return (
    <RingLoader ringId={route.params.ringId}>
      {view =>
        view.ring.status === 'closed' ? <FinalResults view={view} /> : <OpenRingState view={view} />
      }
    </RingLoader>
  );
}
