import {useState, type ReactElement} from 'react';
import type {Pairing} from '@domain';
import type {IconName} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {SIDES, type Side} from 'scenes/ring-bracket/runningBout';
import {SideButton} from 'scenes/ring-bracket/SideButton';
import type {BoutEnding} from './useBoutCounterViewModel';

const ENDINGS = [
  {decision: 'disqualification', icon: 'cancel'},
  {decision: 'withdrawal', icon: 'exit-run'},
  {decision: 'winner_only', icon: 'trophy-outline'},
] as const satisfies {decision: string; icon: IconName}[];

interface BoutOptionsSheetProps {
  view: RingView;
  pairing: Pairing;
  onFinish: (ending: BoutEnding) => void;
  onChangePair: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function BoutOptionsSheet({
  view,
  pairing,
  onFinish,
  onChangePair,
  onDiscard,
  onClose,
}: BoutOptionsSheetProps): ReactElement {
  const [decision, setDecision] = useState<(typeof ENDINGS)[number]['decision']>();

  if (decision) {
    // The question asks for the loser, except when only the winner is known.
    const finishBout = (answeredSide: Side): void => {
      const isRedWinner = (answeredSide === 'red') === (decision === 'winner_only');
      onClose();
      onFinish({decision, winnerId: isRedWinner ? pairing.redId : pairing.blueId});
    };
    return (
      <Sheet title={t(`bracket.bout.endingQuestions.${decision}`)} onClose={onClose}>
        <Row gap="sm" align="stretch">
          {SIDES.map(side => (
            <SideButton
              key={side}
              view={view}
              side={side}
              competitorId={pairing[`${side}Id`]}
              onPress={() => finishBout(side)}
            />
          ))}
        </Row>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('bracket.bout.optionsTitle')} onClose={onClose}>
      <ListGroup>
        {ENDINGS.map(ending => (
          <ListRow
            key={ending.decision}
            icon={ending.icon}
            title={t(`bracket.bout.endings.${ending.decision}`)}
            onPress={() => setDecision(ending.decision)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {!pairing.isThirdPlace && (
          <ListRow icon="account-switch" title={t('bracket.changePair')} onPress={onChangePair} />
        )}
        <ListRow
          icon="trash-can-outline"
          title={t('bracket.bout.discard')}
          titleColor="accentText"
          trailing={null}
          onPress={onDiscard}
        />
      </ListGroup>
    </Sheet>
  );
}
