import type {ReactElement} from 'react';
import {LapseBanner} from 'components/LapseBanner';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';

export function OpponentLapseBanner(): ReactElement | null {
  return useAppSelector(selectPlanStatus) === 'lapsed' ? <LapseBanner reason="opponents" /> : null;
}
