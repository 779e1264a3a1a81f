import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import type {RosterAthlete} from 'data/api/athletes';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {ResultSheet} from './ResultSheet';

export function AddClipButton({athlete}: {athlete: RosterAthlete}): ReactElement {
  const navigation = useAppNavigation();
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon="video-plus"
        label={t('clips.add')}
        onPress={() =>
          isPremium ? setIsSheetOpen(true) : navigation.navigate('Paywall', {reason: 'clips'})
        }
      />
      {isSheetOpen && <ResultSheet athlete={athlete} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
