import {useCallback, useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {CloseRingSheet} from './CloseRingSheet';
import {describeCloseBlocker} from './describeCloseBlocker';

interface CloseRingButtonProps {
  view: RingView;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

/** Disabled, with the reason as its caption, while something blocks closing. */
export function CloseRingButton({view, isFlexible}: CloseRingButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const hideSheet = useCallback(() => setIsConfirming(false), []);
  const blockerText = describeCloseBlocker(view);
  return (
    <>
      <Button
        label={t('closing.closeRing')}
        caption={blockerText ?? undefined}
        icon={blockerText === null ? 'flag-checkered' : undefined}
        isFlexible={isFlexible}
        isDisabled={blockerText !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CloseRingSheet view={view} onClose={hideSheet} />}
    </>
  );
}
