import {useCallback, useEffect, useRef, useState} from 'react';
import {getErrorCode} from 'data/api/client';
import {useRefreshClipMutation} from 'data/api/clips';
import {useServices} from 'services';

interface Playback {
  /** Undefined while a signed URL is being requested. */
  uri: string | undefined;
  startPositionSec: number;
  errorCode: string | undefined;
  reportPosition: (positionSec: number) => void;
  reportError: () => void;
  reloadClip: () => void;
}

/** Requests a signed URL before playing, and another when the first expires during playback. */
export function usePlayback(clipId: string): Playback {
  const {http} = useServices();
  const [refreshClip, {data: clip, error, isLoading}] = useRefreshClipMutation();
  const positionSecRef = useRef(0);
  const [startPositionSec, setStartPositionSec] = useState(0);
  const [failedUrl, setFailedUrl] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  const reloadClip = useCallback(() => {
    setHasFailed(false);
    setStartPositionSec(positionSecRef.current);
    void refreshClip(clipId);
  }, [clipId, refreshClip]);
  useEffect(reloadClip, [reloadClip]);

  return {
    uri: clip && !isLoading ? http.getUri({url: clip.videoUrl}) : undefined,
    startPositionSec,
    errorCode: hasFailed ? 'playback_failed' : getErrorCode(error),
    reportPosition: positionSec => void (positionSecRef.current = positionSec),
    reportError() {
      // The player does not report the HTTP status. A URL that the server issued again has not expired.
      if (clip?.videoUrl === failedUrl) {
        setHasFailed(true);
      } else {
        setFailedUrl(clip?.videoUrl);
        reloadClip();
      }
    },
    reloadClip,
  };
}
