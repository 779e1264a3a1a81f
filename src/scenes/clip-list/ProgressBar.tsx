import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

export function ProgressBar({label, fraction}: {label: string; fraction: number}): ReactElement {
  const percent = Math.min(Math.ceil(fraction * 100), 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.trackFill, {width: `${percent}%`}]} />
    </View>
  );
}
