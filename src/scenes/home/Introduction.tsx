import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Illustration} from 'assets/illustrations';
import {ListGroup, ListRow} from 'components/List';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {styles} from './styles';

/** Home without rings: what each of the three actions is for. */
export function Introduction(): ReactElement {
  return (
    <>
      <View style={styles.introduction}>
        <Illustration name="guard" size={132} />
        <Text role="heading" variant="title" align="center">
          {t('home.empty.title')}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="plus"
          title={t('home.empty.createTitle')}
          subtitle={t('home.empty.createHint')}
        />
        <ListRow
          icon="qrcode-scan"
          title={t('home.empty.joinTitle')}
          subtitle={t('home.empty.joinHint')}
        />
        <ListRow
          icon="school-outline"
          title={t('home.empty.practiceTitle')}
          subtitle={t('home.empty.practiceHint')}
        />
      </ListGroup>
    </>
  );
}
