import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import type {RingView} from 'data/redux/slices/rings';
import {describeError, t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import {usePodiumViewModel, type PodiumViewModel} from './usePodiumViewModel';

function describeOpenRing({closeRefusalCode, isCloseQueued, refusedCount}: PodiumViewModel): {
  title: string;
  message: string;
} {
  if (closeRefusalCode !== null) {
    return {
      title: t('podium.open.refusedTitle'),
      message: t('podium.open.refusedMessage', {reason: describeError(closeRefusalCode)}),
    };
  }
  return isCloseQueued && refusedCount > 0
    ? {title: t('podium.open.heldTitle'), message: t('closing.refusedMessage')}
    : {title: t('podium.open.title'), message: t('podium.open.message')};
}

/** Podium for a ring that is open, as after the server refused this phone's close. */
export function OpenRingState({view}: {view: RingView}): ReactElement {
  const viewModel = usePodiumViewModel(view);
  const footer = (
    <>
      {viewModel.refusedCount > 0 && (
        <Button
          label={t('podium.open.review')}
          variant="secondary"
          onPress={viewModel.reviewRefusedCommands}
        />
      )}
      <Button label={t('podium.open.goToRing')} onPress={viewModel.openRing} />
    </>
  );
  return (
    <Screen
      header={<Header title={view.ring.label} subtitle={formatRingSubtitle(view.ring)} />}
      footer={footer}>
      <EmptyState illustration="podium" {...describeOpenRing(viewModel)} />
    </Screen>
  );
}
