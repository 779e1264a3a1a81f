import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row} from 'components/Row';
import {t} from 'i18n';
import {PlanCard} from './PlanCard';
import {styles} from './styles';
import type {PaywallViewModel} from './usePaywallViewModel';

export function PlanChoice({viewModel}: {viewModel: PaywallViewModel}): ReactElement {
  return (
    <Row role="radiogroup" aria-label={t('paywall.plans')} align="stretch" style={styles.plans}>
      {viewModel.offers.map(offer => (
        <PlanCard
          key={offer.id}
          offer={offer}
          isSelected={offer === viewModel.selectedOffer}
          isDisabled={viewModel.runningOperation !== undefined}
          onPress={() => viewModel.selectPlan(offer.id)}
        />
      ))}
    </Row>
  );
}

export function PlanChoiceSkeleton(): ReactElement {
  return (
    <Row role="progressbar" aria-label={t('common.loading')} style={styles.plans}>
      {['yearly', 'monthly'].map(planId => (
        <View key={planId} style={styles.plan}>
          <View style={styles.skeletonLine} />
          <View style={[styles.skeletonLine, styles.skeletonPrice]} />
          <View style={styles.skeletonLine} />
        </View>
      ))}
    </Row>
  );
}
