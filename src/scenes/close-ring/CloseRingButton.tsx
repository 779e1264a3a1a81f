import {useCallback, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {CloseRingSheet} from './CloseRingSheet';
import {describeCloseBlocker} from './describeCloseBlocker';
import {styles} from './styles';

interface CloseRingButtonProps {
  view: RingView;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

/** Disabled, with the reason above it, while something blocks closing. */
export function CloseRingButton({view, isFlexible}: CloseRingButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const hideSheet = useCallback(() => setIsConfirming(false), []);
  const blockerText = describeCloseBlocker(view);
  return (
    <View style={[styles.container, isFlexible && styles.flexible]}>
      {blockerText !== null && (
        <Text variant="caption" color="textSecondary" align="center" maxScale={1.3}>
          {blockerText}
        </Text>
      )}
      <Button
        label={t('closing.closeRing')}
        icon="flag-checkered"
        isDisabled={blockerText !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CloseRingSheet view={view} onClose={hideSheet} />}
    </View>
  );
}
