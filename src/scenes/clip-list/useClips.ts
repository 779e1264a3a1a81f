import {getErrorCode} from 'data/api/client';
import {useListClipsQuery, type Clip} from 'data/api/clips';

/** Below the minimum lifetime of a signed thumbnail URL, which is 15 minutes. */
const POLLING_INTERVAL_MS = 10 * 60_000;

interface ClipQuery {
  /** Undefined until the list has loaded once. */
  clips: Clip[] | undefined;
  errorCode: string | undefined;
  refetchClips: () => void;
}

export function useClips(athleteId: string): ClipQuery {
  const {currentData, error, refetch} = useListClipsQuery(athleteId, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return {clips: currentData, errorCode: getErrorCode(error), refetchClips: () => void refetch()};
}
