import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {useIsCompactLayout} from 'theme';
import {styles} from './styles';

/** The characters that fit in the heading size: on two lines, or on one when the text is large. */
const HEADING_LENGTH = 34;
const COMPACT_HEADING_LENGTH = 12;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Buttons or a pill, at the end. */
  children?: ReactNode;
}

/** The bar of a stacked screen, with Back. */
export function Header({title, subtitle, children}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="title" numberOfLines={1} maxScale={1.3}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2} maxScale={1.15}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large title of a tab. `subtitle` stands above it. */
export function TabHeader({title, subtitle, children}: HeaderProps): ReactElement {
  const isLongTitle =
    (title ?? '').length > (useIsCompactLayout() ? COMPACT_HEADING_LENGTH : HEADING_LENGTH);
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <View style={styles.titles}>
        {subtitle !== undefined && (
          <Text color="textSecondary" maxScale={1.3}>
            {subtitle}
          </Text>
        )}
        <Text
          role="heading"
          variant={isLongTitle ? 'title' : 'heading'}
          maxScale={isLongTitle ? 1.15 : undefined}
          numberOfLines={3}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
