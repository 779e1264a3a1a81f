import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {DiscardSheet} from 'components/DiscardSheet';
import {Header} from 'components/Header';
import {ScoringLimitSheet} from 'components/ScoringLimit';
import {Screen} from 'components/Screen';
import {FieldError} from 'components/TextField';
import {t} from 'i18n';
import {CompetitorCountField} from './CompetitorCountField';
import {DivisionFields} from './DivisionFields';
import {EventFields} from './EventFields';
import {RingFields} from './RingFields';
import {styles} from './styles';
import {TournamentFields} from './TournamentFields';
import {useCreateRingViewModel} from './useCreateRingViewModel';

export function CreateRingScreen(): ReactElement {
  const viewModel = useCreateRingViewModel();
  const {control, scoringLimitPrompt, leavePrompt} = viewModel;
  const footer = (
    <>
      <FieldError message={viewModel.errorSummary} />
      <Button
        label={t('createRing.title')}
        isLoading={viewModel.isCreated}
        onPress={viewModel.submitForm}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('createRing.title')} />}
      footer={footer}
      contentStyle={styles.content}>
      <TournamentFields control={control} tournaments={viewModel.upcomingTournaments} />
      <RingFields control={control} />
      <EventFields control={control} />
      <DivisionFields control={control} />
      <CompetitorCountField control={control} />
      {scoringLimitPrompt && <ScoringLimitSheet {...scoringLimitPrompt} />}
      {leavePrompt && (
        <DiscardSheet
          title={t('createRing.discardTitle')}
          message={t('createRing.discardMessage')}
          {...leavePrompt}
        />
      )}
    </Screen>
  );
}
