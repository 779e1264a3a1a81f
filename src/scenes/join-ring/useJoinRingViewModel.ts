import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useRef, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {object, string} from 'yup';
import {JOIN_CODE_LENGTH, normalizeJoinCode, parseJoinLink, type Role} from '@domain';
import type {ScoringLimitPrompt} from 'components/ScoringLimit/useScoringLimit';
import {t} from 'i18n';
import {useCameraStatus, type CameraStatus} from './useCameraStatus';
import {useJoinRequest} from './useJoinRequest';

const schema = object({
  joinCode: string()
    .defined()
    .transform(normalizeJoinCode)
    .length(JOIN_CODE_LENGTH, t('joinRing.codeLength')),
});

interface JoinRingViewModel {
  role: Role;
  setRole: (role: Role) => void;
  codeText: string;
  changeCodeText: (text: string) => void;
  codeError: string | undefined;
  submitCode: () => void;
  isJoining: boolean;
  cameraStatus: CameraStatus;
  hasScannedForeignCode: boolean;
  handleScan: (text: string) => void;
  reportCameraError: () => void;
  scoringLimitPrompt: ScoringLimitPrompt | undefined;
}

export function useJoinRingViewModel(linkedCode: string | undefined): JoinRingViewModel {
  const [role, setRole] = useState<Role>('watcher');
  const {control, handleSubmit, reset, setError} = useForm({
    defaultValues: {joinCode: linkedCode ?? ''},
    resolver: yupResolver(schema),
  });
  const {field, fieldState} = useController({control, name: 'joinCode'});
  // Another link can arrive while this screen is open.
  useEffect(() => reset({joinCode: linkedCode ?? ''}), [linkedCode, reset]);

  const {joinRing, isJoining, scoringLimitPrompt} = useJoinRequest(message =>
    setError('joinCode', {message}),
  );
  const submitCode = handleSubmit(({joinCode}) => joinRing({joinCode, role}));

  const scannedCodes = useRef(new Set<string>());
  const [hasScannedForeignCode, setHasScannedForeignCode] = useState(false);

  /** Each code is tried once. It stays in the field, where Join tries it again. */
  function handleScan(text: string): void {
    const joinCode = parseJoinLink(text);
    setHasScannedForeignCode(joinCode === null);
    if (
      joinCode === null ||
      scannedCodes.current.has(joinCode) ||
      isJoining ||
      scoringLimitPrompt
    ) {
      return;
    }
    scannedCodes.current.add(joinCode);
    reset({joinCode});
    void joinRing({joinCode, role});
  }

  return {
    role,
    setRole,
    codeText: field.value,
    changeCodeText: text => field.onChange(parseJoinLink(text) ?? text),
    codeError: fieldState.error?.message,
    submitCode: () => void submitCode(),
    isJoining,
    ...useCameraStatus(linkedCode === undefined),
    hasScannedForeignCode,
    handleScan,
    scoringLimitPrompt,
  };
}
