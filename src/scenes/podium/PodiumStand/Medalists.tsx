import type {ReactElement} from 'react';
import {View} from 'react-native';
import {isPlaceholderName} from '@domain';
import {Avatar} from 'components/Avatar';
import {FittedText} from 'components/FittedText';
import {OwnAthleteStar} from 'components/OwnAthleteStar';
import {Text} from 'components/Text';
import {abbreviateName} from 'i18n/formatName';
import type {ColorName} from 'theme';
import {describePlacement, fitsPodiumStep, type PlacementRow} from '../placements';
import {styles} from './styles';

/** A placeholder's number would read as a place. */
const UNKNOWN_INITIAL = '?';

interface MedalistsProps {
  rows: PlacementRow[];
  medalColor: ColorName;
  avatarSize: number;
  maxTextScale: number;
}

/** Those who share one step. Their avatars are side by side, so two 3rds never stand above 1st. */
export function Medalists({
  rows,
  medalColor,
  avatarSize,
  maxTextScale,
}: MedalistsProps): ReactElement {
  return (
    <View style={styles.medalists}>
      <View style={styles.avatars}>
        {rows.map(({competitorId, name}) => (
          <Avatar
            key={competitorId}
            name={isPlaceholderName(name) ? UNKNOWN_INITIAL : name}
            size={avatarSize}
            borderColor={medalColor}
          />
        ))}
      </View>
      {rows.map(row => (
        <View key={row.competitorId} accessible aria-label={describePlacement(row)}>
          <FittedText
            text={fitsPodiumStep(row) ? row.name : abbreviateName(row.name)}
            variant="captionStrong"
            align="center"
            maxScale={maxTextScale}>
            {row.isOwnAthlete && <OwnAthleteStar />}
          </FittedText>
          <View style={styles.details}>
            {row.totalText !== undefined && (
              <Text variant="caption" color="textSecondary" maxScale={maxTextScale}>
                {row.totalText}
              </Text>
            )}
            {row.tiebreakText !== undefined && (
              <Text variant="caption" color={medalColor} align="center" maxScale={maxTextScale}>
                {row.tiebreakText}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
