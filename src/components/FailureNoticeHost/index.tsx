import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from 'components/Banner';
import {selectFailure} from 'data/redux/failures';
import {useAppSelector} from 'data/redux/hooks';
import {t} from 'i18n';
import {styles} from './styles';

/** Shows a notice below every screen and sheet while scores cannot be stored or sent. */
export function FailureNoticeHost({children}: {children: ReactNode}): ReactElement {
  const failure = useAppSelector(selectFailure);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (failure ? {...insets, bottom: 0} : insets),
    [failure, insets],
  );
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {failure && (
        <View role="alert" style={[styles.notice, {marginBottom: insets.bottom}]}>
          <Banner
            icon="alert-circle"
            tone="error"
            title={t(`failures.${failure}Title`)}
            message={t(`failures.${failure}Message`)}
          />
        </View>
      )}
    </View>
  );
}
