import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import type {BoutDraft} from 'data/redux/slices/boutDrafts';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {PairSheet} from 'scenes/ring-bracket/PairSheet';
import {BoutFrame} from './BoutFrame';
import {BoutOptionsSheet} from './BoutOptionsSheet';
import {useBoutCounterViewModel} from './useBoutCounterViewModel';

interface BoutCounterProps {
  view: RingView;
  draft: BoutDraft;
  notice: string | undefined;
  onLeave: () => void;
}

export function BoutCounter({view, draft, notice, onLeave}: BoutCounterProps): ReactElement {
  const model = useBoutCounterViewModel(view, draft, onLeave);
  const {bout, lastAward} = model;
  const [openSheet, setOpenSheet] = useState<'options' | 'pair'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const footer = (
    <Row>
      <IconButton
        icon="dots-horizontal"
        label={t('bracket.bout.more')}
        isFilled
        onPress={() => setOpenSheet('options')}
      />
      <Button
        label={model.finishLabel}
        variant={model.isTargetReached ? 'inverse' : 'secondary'}
        isDisabled={model.isDrawn}
        isFlexible
        onPress={() => model.finishBout({decision: 'points'})}
      />
    </Row>
  );
  return (
    <BoutFrame view={view} bout={bout} onAward={model.awardPoints} footer={footer}>
      {notice !== undefined && <Banner icon="flag-checkered" title={notice} />}
      <Row gap="sm" align="stretch">
        <Button
          label={lastAward ? t('bracket.bout.undo', {points: lastAward.points}) : t('common.undo')}
          icon="undo"
          variant="secondary"
          isDisabled={!lastAward}
          isFlexible
          onPress={model.undoAward}
        />
        <Button
          label={t('bracket.bout.swap')}
          icon="swap-horizontal"
          variant="secondary"
          isFlexible
          onPress={model.swapSides}
        />
      </Row>
      {openSheet === 'options' && (
        <BoutOptionsSheet
          view={view}
          pairing={draft.pairing}
          onFinish={model.finishBout}
          onChangePair={() => setOpenSheet('pair')}
          onDiscard={model.discardBout}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'pair' && (
        <PairSheet
          view={view}
          initialPairing={draft.pairing}
          confirmLabel={t('common.done')}
          onConfirm={pairing => {
            model.changePairing(pairing);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </BoutFrame>
  );
}
