import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {FittedText} from 'components/FittedText';
import {Icon, type IconName} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';
import {styles} from './styles';

/** A rounded panel of a few rows with dividers. A long list uses VirtualList and `getListItemStyle`. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Makes the rows of a virtualized list look like one ListGroup. */
export function getListItemStyle(isFirst: boolean, isLast: boolean): StyleProp<ViewStyle> {
  return [styles.item, isFirst && styles.firstItem, isLast && styles.lastItem];
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row. Pass null for none. */
  trailing?: ReactNode;
  /** Defaults to the title and subtitle. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  label,
  onPress,
  style,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <View style={styles.texts}>
        <FittedText text={title} variant="bodyStrong" color={titleColor} />
        {subtitle ? <FittedText text={subtitle} variant="caption" color="textSecondary" /> : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}
