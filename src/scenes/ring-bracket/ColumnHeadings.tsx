import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatColumn} from './bracketText';
import {drawingStyles as styles} from './drawingStyles';

interface HeadingProps {
  title: string;
  direction: 'left' | 'right';
  /** Undefined when no further round lies in `direction`. */
  onPress: (() => void) | undefined;
}

function Heading({title, direction, onPress}: HeadingProps): ReactElement {
  const text = (
    <Text
      variant="label"
      color={onPress ? 'text' : 'textSecondary'}
      maxScale={1}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.headingText}>
      {title}
    </Text>
  );
  if (!onPress) {
    return <View style={styles.heading}>{text}</View>;
  }
  const isLeft = direction === 'left';
  return (
    <Touchable
      label={`${title}. ${t(isLeft ? 'bracket.earlierRound' : 'bracket.laterRound')}`}
      onPress={onPress}
      style={[styles.heading, !isLeft && styles.reversedHeading]}>
      <View style={styles.headingArrow}>
        <Icon name={`chevron-${direction}`} size={16} />
      </View>
      {text}
    </Touchable>
  );
}

interface ColumnHeadingsProps {
  rightIndex: number;
  columnCount: number;
  onChange: (rightIndex: number) => void;
}

/** Names the two shown rounds, and moves to the earlier and later ones. */
export function ColumnHeadings({
  rightIndex,
  columnCount,
  onChange,
}: ColumnHeadingsProps): ReactElement {
  return (
    <View style={styles.headings}>
      {rightIndex > 0 && (
        <Heading
          title={formatColumn(rightIndex - 1, columnCount)}
          direction="left"
          onPress={rightIndex > 1 ? () => onChange(rightIndex - 1) : undefined}
        />
      )}
      <Heading
        title={formatColumn(rightIndex, columnCount)}
        direction="right"
        onPress={rightIndex < columnCount - 1 ? () => onChange(rightIndex + 1) : undefined}
      />
    </View>
  );
}
