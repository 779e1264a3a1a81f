import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BadgeKind} from '@domain';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import type {History} from 'data/api/athletes';
import type {Schemas} from 'data/api/types';
import {t} from 'i18n';
import {formatCalendarDate} from 'i18n/format';
import {styles} from './styles';

const BADGE_ICONS: Record<BadgeKind, IconName> = {
  first_gold: 'trophy',
  first_podium: 'podium-gold',
  five_medals: 'medal',
  season_ten_events: 'calendar-check',
};

interface BadgeProps {
  badge: Schemas['BadgeStatus'];
  /** A free plan counts only today, so the count would understate the progress. */
  isProgressHidden: boolean;
}

function Badge({badge: {kind, count, target, award}, isProgressHidden}: BadgeProps): ReactElement {
  const name = t(`history.badges.names.${kind}`);
  const progress = t('history.badges.progress', {current: count, target});
  const label = award
    ? t('history.badges.earned', {name, date: formatCalendarDate(award.date, 'MMMM d, yyyy')})
    : t(isProgressHidden ? 'history.badges.locked' : 'history.badges.notEarned', {name, progress});
  const color = award ? 'text' : 'textSecondary';
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <View style={[styles.badgeDisc, !award && styles.unearnedDisc]}>
        <Icon
          name={!award && isProgressHidden ? 'lock-outline' : BADGE_ICONS[kind]}
          color={award ? 'gold' : 'textSecondary'}
          size={28}
        />
      </View>
      <Text
        variant={award ? 'captionStrong' : 'caption'}
        color={color}
        align="center"
        maxScale={1.15}>
        {name}
      </Text>
      {!award && !isProgressHidden && (
        <Text variant="caption" color={color} maxScale={1.15}>
          {progress}
        </Text>
      )}
    </View>
  );
}

export function Badges({history}: {history: History}): ReactElement {
  return (
    <Section title={t('history.badges.title')}>
      <Row gap="xs" align="flex-start">
        {history.badges.map(badge => (
          <Badge key={badge.kind} badge={badge} isProgressHidden={history.lockedPreview !== null} />
        ))}
      </Row>
    </Section>
  );
}
