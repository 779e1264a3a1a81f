import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListGroup} from 'components/List';
import {t} from 'i18n';
import {styles} from './styles';

/** The still outline of a list that is loading for the first time. */
export function Skeleton({rowCount = 4}: {rowCount?: number}): ReactElement {
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({length: rowCount}, (_unused, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
