import type {ReactElement} from 'react';
import {Controller, type Control} from 'react-hook-form';
import {ATHLETE_GENDERS} from '@domain';
import {AthleteRow} from 'components/AthleteRow';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/Chip';
import {DiscardSheet} from 'components/DiscardSheet';
import {Header} from 'components/Header';
import {LapseBanner} from 'components/LapseBanner';
import {ListGroup} from 'components/List';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {FieldError, FormField} from 'components/TextField';
import {t} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {DeleteAthleteButton} from './DeleteAthleteButton';
import {RankField} from './RankField';
import {useAthleteFormViewModel, type AthleteFormValues} from './useAthleteFormViewModel';

function ProfileFields({control}: {control: Control<AthleteFormValues>}): ReactElement {
  return (
    <>
      <Section title={t('athletes.form.name')}>
        <FormField
          control={control}
          name="name"
          label={t('athletes.form.name')}
          placeholder={t('athletes.form.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
      <Section title={t('athletes.form.birthYear')}>
        <FormField
          control={control}
          name="birthYear"
          label={t('athletes.form.birthYear')}
          placeholder={t('athletes.form.birthYearPlaceholder')}
          inputMode="numeric"
          maxLength={4}
        />
      </Section>
      <RankField control={control} />
      <Section title={t('athletes.form.gender')}>
        <Controller
          control={control}
          name="gender"
          render={({field}) => (
            <ChipGroup
              label={t('athletes.form.gender')}
              options={ATHLETE_GENDERS.map(value => ({
                value,
                text: t(`athletes.genders.${value}.label`),
              }))}
              value={field.value ?? undefined}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </>
  );
}

export function AthleteFormScreen({route}: ScreenProps<'AthleteForm'>): ReactElement {
  const viewModel = useAthleteFormViewModel(route.params);
  const {athlete} = viewModel;
  const isReadOnly = athlete?.isEditable === false;
  const footer = !isReadOnly && (
    <>
      <FieldError message={viewModel.requestError} />
      <Button
        label={t('common.save')}
        isLoading={viewModel.isSaving}
        onPress={viewModel.saveAthlete}
      />
    </>
  );
  return (
    <Screen
      header={
        <Header title={t(route.params?.athleteId ? 'athletes.form.editTitle' : 'athletes.add')} />
      }
      footer={footer}>
      {isReadOnly ? (
        <>
          <LapseBanner reason="athletes" />
          <ListGroup>
            <AthleteRow athlete={athlete} />
          </ListGroup>
        </>
      ) : (
        <ProfileFields control={viewModel.control} />
      )}
      {athlete && <DeleteAthleteButton athlete={athlete} onDeleted={viewModel.finishDeletion} />}
      {viewModel.leavePrompt && (
        <DiscardSheet title={t('athletes.form.discardTitle')} {...viewModel.leavePrompt} />
      )}
    </Screen>
  );
}
