import type {ReactElement} from 'react';
import type {RingState} from '@domain';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {getCompetitorName} from 'i18n/formatRing';
import {colors} from 'theme';
import {CompetitorName} from './CompetitorName';
import type {Side} from './runningBout';
import {styles} from './styles';

interface SideButtonProps {
  view: RingState;
  side: Side;
  competitorId: string | undefined;
  /** When defined, the two sides are a choice and this one may be the selected one. */
  isSelected?: boolean;
  onPress: () => void;
}

export function SideButton({
  view,
  side,
  competitorId,
  isSelected,
  onPress,
}: SideButtonProps): ReactElement {
  const sideName = t(`bracket.sides.${side}`);
  const name = competitorId ? getCompetitorName(view, competitorId) : t('bracket.picker.emptySlot');
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={t('bracket.picker.slot', {side: sideName, name})}
      onPress={onPress}
      style={[
        styles.sideButton,
        {backgroundColor: colors[`${side}Side`]},
        isSelected && styles.selectedSideButton,
      ]}>
      <Text variant="label" maxScale={1.15} style={styles.sideLabel}>
        {sideName}
      </Text>
      {competitorId ? (
        <CompetitorName
          view={view}
          competitorId={competitorId}
          isShort
          align="center"
          maxScale={1.15}
          numberOfLines={2}
        />
      ) : (
        <Text maxScale={1.15}>{name}</Text>
      )}
    </Touchable>
  );
}
