import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {t} from 'i18n';
import {CloseRingButton} from 'scenes/close-ring';
import type {BracketProps} from './useBracketViewModel';

export function BracketFooter({view, model}: BracketProps): ReactElement {
  const {bracket, runningBout, nextPairing, isFinalNext, openSheet} = model;
  const openAddSheet = (): void => openSheet({kind: 'add'});

  if (runningBout) {
    return <Button label={t('bracket.scoreBout')} onPress={model.openRunningBout} />;
  }
  if (bracket.participantIds.length === 0) {
    return <Button icon="account-plus" label={t('competitors.add')} onPress={openAddSheet} />;
  }
  return (
    <Row align="flex-end">
      <IconButton
        icon="account-plus"
        label={t('competitors.add')}
        isFilled
        onPress={openAddSheet}
      />
      {nextPairing ? (
        <Button
          label={t(isFinalNext ? 'bracket.scoreFinal' : 'bracket.pickPair')}
          isFlexible
          onPress={() =>
            isFinalNext
              ? model.startBout(nextPairing)
              : openSheet({kind: 'pair', pairing: nextPairing})
          }
        />
      ) : (
        <CloseRingButton view={view} isFlexible />
      )}
    </Row>
  );
}
