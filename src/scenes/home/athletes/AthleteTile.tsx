import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {FittedText} from 'components/FittedText';
import {PlaceBadge} from 'components/PlaceBadge';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import type {ColorName} from 'theme';
import type {AthletePosition} from './athletePosition';
import {styles} from './styles';
import type {ActiveAthleteItem} from './useYourAthletesViewModel';

const STAGE_COLORS: Partial<Record<AthletePosition['stage'], ColorName>> = {
  competing: 'accentText',
  next: 'warning',
};

interface AthleteTileProps {
  item: ActiveAthleteItem;
  onPress: () => void;
}

/** Half a row wide, so that a whole school fits on one screen. */
export function AthleteTile({item: {athlete, current}, onPress}: AthleteTileProps): ReactElement {
  const {stage, text, place, precedingCount} = current.position;
  const stageText =
    precedingCount === undefined
      ? t(`athletes.positions.stages.${stage}`)
      : t('athletes.positions.ahead', {count: precedingCount});
  return (
    <Card
      label={`${athlete.name}, ${text}`}
      onPress={onPress}
      style={[styles.tile, stage === 'competing' && styles.competingTile]}>
      <View style={styles.texts}>
        <FittedText variant="captionStrong" text={athlete.name} />
        <Text variant="caption" color={STAGE_COLORS[stage] ?? 'textSecondary'}>
          {joinDetails(current.ring.label, stageText)}
        </Text>
      </View>
      {place !== undefined && <PlaceBadge place={place} />}
    </Card>
  );
}
