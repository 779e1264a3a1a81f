import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import {object, string, type InferType} from 'yup';
import {
  ATHLETE_GENDERS,
  ATHLETE_RANKS,
  isPlaceholderName,
  isValidBirthYear,
  normalizeName,
} from '@domain';
import {
  useCreateAthleteMutation,
  useListAthletesQuery,
  useUpdateAthleteMutation,
  type RosterAthlete,
} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {useAppDispatch} from 'data/redux/hooks';
import {markAthlete} from 'data/redux/ringCommands';
import {nameSchema} from 'data/validation';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import type {StackParams} from 'navigation/types';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useLeaveGuard, type LeavePrompt} from 'navigation/useLeaveGuard';

const schema = object({
  name: nameSchema,
  birthYear: string()
    .defined()
    .test('birthYear', t('errors.invalid_birth_year'), text =>
      isValidBirthYear(Number(text), new Date()),
    ),
  gender: string().oneOf(ATHLETE_GENDERS).defined().nullable(),
  rank: string().oneOf(ATHLETE_RANKS).required(t('athletes.form.rankRequired')),
});

export type AthleteFormValues = InferType<typeof schema>;

interface AthleteFormViewModel {
  /** Undefined when the form adds an athlete. */
  athlete: RosterAthlete | undefined;
  control: Control<AthleteFormValues>;
  isSaving: boolean;
  requestError: string | undefined;
  saveAthlete: () => void;
  finishDeletion: () => void;
  leavePrompt: LeavePrompt | undefined;
}

export function useAthleteFormViewModel({
  athleteId,
  competitor,
}: StackParams['AthleteForm'] = {}): AthleteFormViewModel {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const athlete = useListAthletesQuery().data?.find(({id}) => id === athleteId);
  const [createAthlete, creation] = useCreateAthleteMutation();
  const [updateAthlete, update] = useUpdateAthleteMutation();
  // One id for every attempt, so that a retry after a lost response adds no second athlete.
  const [newAthleteId] = useState(() => generateUuid());
  const [isDeleted, setIsDeleted] = useState(false);
  const suggestedName = competitor && !isPlaceholderName(competitor.name) ? competitor.name : '';
  const {control, handleSubmit, formState} = useForm<AthleteFormValues>({
    defaultValues: {
      name: athlete?.name ?? suggestedName,
      birthYear: athlete?.birthYear.toString() ?? '',
      gender: athlete?.gender ?? null,
      rank: athlete?.rank,
    },
    resolver: yupResolver(schema),
  });
  const {isSuccess, isLoading, error} = athleteId ? update : creation;

  const leavePrompt = useLeaveGuard(formState.isDirty && !isSuccess && !isDeleted);
  // Leaves from an effect, once the render before it has disabled the leave guard.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    } else if (isDeleted) {
      // The screen below shows the deleted athlete.
      navigation.pop(2);
    }
  }, [isSuccess, isDeleted, navigation]);

  const saveAthlete = handleSubmit(async values => {
    const profile = {
      rank: values.rank,
      gender: values.gender ?? 'unspecified',
      name: normalizeName(values.name),
      birthYear: Number(values.birthYear),
    };
    if (athleteId) {
      await updateAthlete({id: athleteId, ...profile});
      return;
    }
    const result = await createAthlete({id: newAthleteId, ...profile});
    if (getErrorCode(result.error) === 'athlete_limit') {
      navigation.navigate('Paywall', {reason: 'athletes'});
    } else if (result.data && competitor) {
      dispatch(markAthlete(competitor.ringId, competitor.id, newAthleteId));
    }
  });

  return {
    athlete,
    control,
    isSaving: isLoading,
    // The paywall explains `athlete_limit`, which no longer holds after a purchase.
    requestError: getErrorCode(error) === 'athlete_limit' ? undefined : describeRequestError(error),
    saveAthlete: () => void saveAthlete(),
    finishDeletion: () => setIsDeleted(true),
    leavePrompt,
  };
}
