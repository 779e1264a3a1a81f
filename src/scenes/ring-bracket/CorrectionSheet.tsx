import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {MAX_BOUT_POINTS, type Bout} from '@domain';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {Section} from 'components/Section';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getShortName} from 'i18n/formatRing';
import {colors} from 'theme';
import {BoutList} from './BoutList';
import {formatBoutRound} from './bracketText';
import {CompetitorName} from './CompetitorName';
import {PairSheet} from './PairSheet';
import {SIDES, type Side} from './runningBout';
import {styles} from './styles';
import {useCorrectionViewModel} from './useCorrectionViewModel';

const DECISIONS = ['points', 'disqualification', 'withdrawal', 'winner_only'] as const;

interface PointsStepperProps {
  view: RingView;
  side: Side;
  competitorId: string;
  points: number;
  onChange: (points: number) => void;
}

function PointsStepper({
  view,
  side,
  competitorId,
  points,
  onChange,
}: PointsStepperProps): ReactElement {
  const name = getShortName(view, competitorId);
  return (
    <View style={[styles.stepper, {backgroundColor: colors[`${side}Side`]}]}>
      <View style={styles.fill}>
        <CompetitorName view={view} competitorId={competitorId} isShort maxScale={1.3} />
      </View>
      <IconButton
        icon="minus"
        label={t('bracket.correction.decrease', {name})}
        isDisabled={points === 0}
        onPress={() => onChange(points - 1)}
      />
      <Text variant="heading" align="center" maxScale={1} style={styles.stepperValue}>
        {points}
      </Text>
      <IconButton
        icon="plus"
        label={t('bracket.correction.increase', {name})}
        isDisabled={points === MAX_BOUT_POINTS}
        onPress={() => onChange(points + 1)}
      />
    </View>
  );
}

interface CorrectionSheetProps {
  view: RingView;
  bout: Bout;
  ownBout: Bout | undefined;
  onClose: () => void;
}

export function CorrectionSheet({
  view,
  bout,
  ownBout,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const model = useCorrectionViewModel(view, bout, ownBout, onClose);
  const {values, dependentBouts, changeValues} = model;
  const [step, setStep] = useState<'result' | 'pair' | 'confirmation'>('result');
  const showResult = (): void => setStep('result');

  if (step === 'pair') {
    return (
      <PairSheet
        view={view}
        initialPairing={values}
        isCorrection
        confirmLabel={t('common.done')}
        onConfirm={pairing => {
          model.changePairing(pairing);
          showResult();
        }}
        onClose={showResult}
      />
    );
  }
  if (step === 'confirmation') {
    return (
      <ConfirmSheet
        title={t('bracket.correction.confirmTitle')}
        message={t('bracket.correction.confirmMessage')}
        confirmLabel={t('bracket.correction.confirm')}
        onConfirm={model.saveCorrection}
        onClose={showResult}>
        <BoutList view={view} bouts={dependentBouts} />
      </ConfirmSheet>
    );
  }
  const saveButton = (
    <Button
      label={t('common.save')}
      isDisabled={!model.canSave}
      onPress={dependentBouts.length > 0 ? () => setStep('confirmation') : model.saveCorrection}
    />
  );
  return (
    <Sheet
      title={t(ownBout ? 'bracket.correction.title' : 'bracket.detail.dispute')}
      subtitle={formatBoutRound(view, values)}
      footer={saveButton}
      onClose={onClose}>
      {SIDES.map(side => (
        <PointsStepper
          key={side}
          view={view}
          side={side}
          competitorId={values[`${side}Id`]}
          points={values[`${side}Points`]}
          onChange={points => changeValues({[`${side}Points`]: points})}
        />
      ))}
      <FieldError message={model.isDrawn ? t('bracket.correction.drawn') : undefined} />
      <Section title={t('bracket.correction.decision')}>
        <ChipGroup
          label={t('bracket.correction.decision')}
          options={DECISIONS.map(value => ({
            value,
            text: t(`bracket.correction.decisions.${value}`),
          }))}
          value={values.decision}
          onChange={decision => changeValues({decision})}
        />
      </Section>
      {values.decision !== 'points' && (
        <Section title={t('bracket.winner')}>
          <SegmentedControl
            label={t('bracket.winner')}
            options={SIDES.map(value => ({value, text: getShortName(view, values[`${value}Id`])}))}
            value={values.winnerSide}
            onChange={winnerSide => changeValues({winnerSide})}
          />
        </Section>
      )}
      {!values.isThirdPlace && (
        <Button label={t('bracket.changePair')} variant="text" onPress={() => setStep('pair')} />
      )}
    </Sheet>
  );
}
