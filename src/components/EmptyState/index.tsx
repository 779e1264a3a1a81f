import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Illustration, type IllustrationName} from 'assets/illustrations';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {describeError, t} from 'i18n';
import {useIsCompactLayout} from 'theme';
import {styles} from './styles';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Illustration name={illustration} size={useIsCompactLayout() ? 96 : 148} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** For a screen that has nothing cached to show. */
export function ErrorState({
  code,
  onRetry,
}: {
  code: string | undefined;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState
      illustration="noSignal"
      title={t('common.loadFailed')}
      message={describeError(code)}>
      <Button label={t('common.retry')} variant="secondary" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
