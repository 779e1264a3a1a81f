import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/List';
import {useAppSelector} from 'data/redux/hooks';
import {selectPendingReceipts} from 'data/redux/receipts';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {usePremiumExpiryDate} from 'scenes/paywall/usePremiumExpiryDate';
import {styles} from './styles';

export function PlanRow(): ReactElement {
  const navigation = useAppNavigation();
  const planStatus = useAppSelector(selectPlanStatus);
  const hasPendingReceipt = useAppSelector(state => selectPendingReceipts(state).length > 0);
  const date = usePremiumExpiryDate();
  const detail = hasPendingReceipt && planStatus !== 'premium' ? 'pending' : planStatus;
  return (
    <ListRow
      leading={
        <View style={styles.planIcon}>
          <Icon name={planStatus === 'premium' ? 'crown' : 'crown-outline'} color="gold" />
        </View>
      }
      title={t(`settings.plans.${planStatus}`)}
      subtitle={t(`settings.planDetails.${detail}`, {date})}
      style={styles.plan}
      onPress={() => navigation.navigate('Paywall', {reason: 'general'})}
    />
  );
}
