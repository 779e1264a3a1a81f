import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BADGE_KINDS, getSeason, type BadgeKind} from '@domain';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import type {History} from 'data/api/athletes';
import type {Schemas} from 'data/api/types';
import {t} from 'i18n';
import {formatCalendarDate} from 'i18n/format';
import {formatSeason} from 'i18n/formatAthletes';
import {styles} from './styles';

const BADGE_ICONS: Record<BadgeKind, IconName> = {
  first_gold: 'trophy',
  first_podium: 'podium-gold',
  five_medals: 'medal',
  season_ten_events: 'calendar-check',
};

interface BadgeProps {
  kind: BadgeKind;
  /** Undefined on a free plan, which reveals only the badges that were awarded today. */
  status: Schemas['BadgeStatus'] | undefined;
}

function Badge({kind, status}: BadgeProps): ReactElement {
  const award = status?.award;
  const name = t(`history.badges.names.${kind}`);
  const progress = status
    ? t('history.badges.progress', {current: status.count, target: status.target})
    : '';
  const label = award
    ? t('history.badges.earned', {name, date: formatCalendarDate(award.date, 'MMMM d, yyyy')})
    : t(status ? 'history.badges.notEarned' : 'history.badges.locked', {name, progress});
  const color = award ? 'text' : 'textSecondary';
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <View style={[styles.badgeDisc, !award && styles.unearnedDisc]}>
        <Icon
          name={status ? BADGE_ICONS[kind] : 'lock-outline'}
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
      {status && !award && (
        <Text variant="caption" color={color} maxScale={1.15}>
          {progress}
        </Text>
      )}
    </View>
  );
}

/** Every badge, whenever it was earned, with the progress toward the others. */
export function AllBadges({history: {badges, seasons}}: {history: History}): ReactElement {
  const scope = seasons.length > 1 && (
    <Text variant="caption" color="textSecondary">
      {t('history.badges.allSeasons')}
    </Text>
  );
  return (
    <Section title={t('history.badges.title')} accessory={scope}>
      <Row gap="sm" align="flex-start">
        {BADGE_KINDS.map(kind => (
          <Badge key={kind} kind={kind} status={badges.find(badge => badge.kind === kind)} />
        ))}
      </Row>
    </Section>
  );
}

/** Only the badges that were earned in `history.season`. */
export function SeasonBadges({history: {badges, season}}: {history: History}): ReactElement | null {
  const earnedBadges = badges.filter(({award}) => award && getSeason(award.date) === season);
  return earnedBadges.length === 0 ? null : (
    <Section title={t('history.badges.seasonTitle', {years: formatSeason(season)})}>
      <Row gap="sm" align="flex-start">
        {earnedBadges.map(badge => (
          <Badge key={badge.kind} kind={badge.kind} status={badge} />
        ))}
      </Row>
    </Section>
  );
}
