import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getPlacementRows} from 'scenes/podium/placements';
import {PodiumStand} from 'scenes/podium/PodiumStand';
import {useCloseRingViewModel} from './useCloseRingViewModel';

interface CloseRingSheetProps {
  view: RingView;
  onClose: () => void;
}

/** Shows the podium that closing would freeze, then closes the ring and opens Podium. */
export function CloseRingSheet({view, onClose}: CloseRingSheetProps): ReactElement {
  const viewModel = useCloseRingViewModel(view, onClose);
  const {blockerText, refusedCount} = viewModel;

  const footer = (
    <>
      <Button
        label={t('closing.confirm')}
        isDisabled={blockerText !== null}
        onPress={viewModel.closeRing}
      />
      <Button label={t('closing.keepOpen')} variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('closing.title', {label: view.ring.label})}
      subtitle={t('closing.message')}
      onClose={onClose}
      footer={footer}>
      {refusedCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('ringLive.refusedTitle', {count: refusedCount})}
          message={t('closing.refusedMessage')}
          action={{label: t('ringLive.review'), onPress: viewModel.reviewRefusedCommands}}
        />
      )}
      {blockerText === null ? (
        <PodiumStand rows={getPlacementRows(view)} isCompact />
      ) : (
        <Banner tone="warning" icon="alert-outline" title={blockerText} />
      )}
    </Sheet>
  );
}
