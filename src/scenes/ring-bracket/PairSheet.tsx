import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {hasResult, type Pairing} from '@domain';
import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {IconButton} from 'components/IconButton';
import {ListGroup, ListRow} from 'components/List';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getCompetitorName} from 'i18n/formatRing';
import {AddCompetitorsSheet} from 'scenes/competitors/AddCompetitorsSheet';
import {colors} from 'theme';
import {CompetitorName} from './CompetitorName';
import {SIDES, type Side} from './runningBout';
import {SideButton} from './SideButton';
import {styles} from './styles';
import {usePairViewModel} from './usePairViewModel';
import {useWithdrawCompetitors} from './useWithdrawCompetitors';

interface CandidateRowProps {
  view: RingView;
  competitorId: string;
  side: Side | undefined;
  onPick: () => void;
}

function CandidateRow({view, competitorId, side, onPick}: CandidateRowProps): ReactElement {
  const withdrawCompetitors = useWithdrawCompetitors(view);
  const name = getCompetitorName(view, competitorId);
  return (
    <View style={styles.candidate}>
      <Touchable label={name} onPress={onPick} style={styles.candidateName}>
        <View style={styles.fill}>
          <CompetitorName view={view} competitorId={competitorId} maxScale={1.15} />
        </View>
        {side && (
          <View style={[styles.sideTag, {backgroundColor: colors[`${side}Side`]}]}>
            <Text variant="label" maxScale={1.15}>
              {t(`bracket.sides.${side}`)}
            </Text>
          </View>
        )}
      </Touchable>
      {hasResult(view, competitorId) ? (
        <View style={styles.withdrawSpacer} />
      ) : (
        <IconButton
          icon="account-minus-outline"
          color="textSecondary"
          label={t('bracket.withdrawNamed', {name})}
          onPress={() => withdrawCompetitors([competitorId])}
        />
      )}
    </View>
  );
}

interface PairSheetProps {
  view: RingView;
  initialPairing: Pairing;
  isCorrection?: boolean;
  confirmLabel: string;
  onConfirm: (pairing: Pairing) => void;
  onClose: () => void;
}

export function PairSheet({
  view,
  initialPairing,
  isCorrection = false,
  confirmLabel,
  onConfirm,
  onClose,
}: PairSheetProps): ReactElement {
  const model = usePairViewModel(view, initialPairing, isCorrection);
  const {selection, activeSide, pairing} = model;
  const [isAdding, setIsAdding] = useState(false);

  if (isAdding) {
    return <AddCompetitorsSheet view={view} onClose={() => setIsAdding(false)} />;
  }
  return (
    <Sheet
      title={t('bracket.picker.title')}
      subtitle={t('bracket.picker.instruction', {side: t(`bracket.sides.${activeSide}`)})}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={!pairing}
          onPress={() => pairing && onConfirm(pairing)}
        />
      }>
      <Row role="radiogroup" gap="sm" align="stretch">
        {SIDES.map(side => (
          <SideButton
            key={side}
            view={view}
            side={side}
            competitorId={selection[side]}
            isSelected={side === activeSide}
            onPress={() => model.setActiveSide(side)}
          />
        ))}
      </Row>
      <ScrollView style={styles.candidates} alwaysBounceVertical={false}>
        <ListGroup>
          {model.candidateIds.map(id => (
            <CandidateRow
              key={id}
              view={view}
              competitorId={id}
              side={SIDES.find(side => selection[side] === id)}
              onPick={() => model.pickCompetitor(id)}
            />
          ))}
          <ListRow
            icon="account-plus"
            title={t('bracket.picker.addLateArrival')}
            titleColor="accentText"
            trailing={null}
            onPress={() => setIsAdding(true)}
          />
        </ListGroup>
      </ScrollView>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.rounds}>
        <Row role="radiogroup" aria-label={t('bracket.picker.round')} gap="sm">
          {model.roundOptions.map(({value, text}) => (
            <Chip
              key={value}
              text={text}
              isSelected={value === model.roundNo}
              onPress={() => model.pickRound(value)}
            />
          ))}
        </Row>
      </ScrollView>
    </Sheet>
  );
}
