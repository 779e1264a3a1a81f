import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BADGE_KINDS, type BadgeKind} from '@domain';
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

export function Badges({history}: {history: History}): ReactElement {
  return (
    <Section title={t('history.badges.title')}>
      <Row gap="sm" align="flex-start">
        {BADGE_KINDS.map(kind => (
          <Badge
            key={kind}
            kind={kind}
            status={history.badges.find(badge => badge.kind === kind)}
          />
        ))}
      </Row>
    </Section>
  );
}
