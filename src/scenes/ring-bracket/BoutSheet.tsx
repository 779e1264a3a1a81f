import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {areBoutsEqual, getActiveResults} from '@domain';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useAuthorNames} from 'data/hooks/useAuthorNames';
import {useAppSelector} from 'data/redux/hooks';
import {selectAuthorId} from 'data/redux/selectors';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatTime, joinDetails} from 'i18n/format';
import {useServices} from 'services';
import {BoutSides} from './BoutSides';
import {formatBoutResult, formatBoutRound} from './bracketText';
import {CorrectionSheet} from './CorrectionSheet';
import {drawingStyles} from './drawingStyles';
import {RetractionSheet} from './RetractionSheet';

interface BoutSheetProps {
  view: RingView;
  boutId: string;
  onClose: () => void;
}

/** A finished bout, and for a scorer the way to correct or remove it. */
export function BoutSheet({view, boutId, onClose}: BoutSheetProps): ReactElement | null {
  const [step, setStep] = useState<'detail' | 'correction' | 'retraction'>('detail');
  const authorId = useAppSelector(state => selectAuthorId(state, view.ring.id));
  const {uses24HourClock} = useServices();
  const activeBouts = getActiveResults(view.bouts);
  const bout = activeBouts.find(({id}) => id === boutId);
  const getAuthorName = useAuthorNames(view.ring.id, bout ? [bout.authorId] : []);
  const isSuperseded = bout === undefined;
  useEffect(() => (isSuperseded ? onClose() : undefined), [isSuperseded, onClose]);
  if (!bout) {
    return null;
  }

  // The drawing shows the first of equal results, which need not be this scorer's.
  const ownBout = activeBouts.find(
    other => other.authorId === authorId && areBoutsEqual(other, bout),
  );
  const isScorer = canScore(view);
  if (isScorer && step === 'correction') {
    return <CorrectionSheet view={view} bout={bout} ownBout={ownBout} onClose={onClose} />;
  }
  if (isScorer && ownBout && step === 'retraction') {
    return <RetractionSheet view={view} bout={ownBout} onClose={onClose} />;
  }

  const footer = isScorer && (
    <>
      <Button
        label={t(ownBout ? 'bracket.detail.correct' : 'bracket.detail.dispute')}
        icon="pencil-outline"
        variant="secondary"
        onPress={() => setStep('correction')}
      />
      {ownBout && (
        <Button
          label={t('bracket.detail.retract')}
          variant="text"
          onPress={() => setStep('retraction')}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={formatBoutRound(view, bout)}
      subtitle={formatBoutResult(view, bout)}
      footer={footer}
      onClose={onClose}>
      <View style={[drawingStyles.card, drawingStyles.sheetCard]}>
        <BoutSides view={view} bout={bout} />
      </View>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          ownBout
            ? t('bracket.detail.enteredByYou')
            : t('bracket.detail.enteredBy', {name: getAuthorName(bout.authorId)}),
          formatTime(bout.createdAt, uses24HourClock()),
        )}
      </Text>
    </Sheet>
  );
}
