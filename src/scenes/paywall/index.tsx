import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Illustration} from 'assets/illustrations';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/Section';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {PaywallReason, ScreenProps} from 'navigation/types';
import {FeatureList} from './FeatureList';
import {FooterLinks} from './FooterLinks';
import {MainAction} from './MainAction';
import {PlanChoice, PlanChoiceSkeleton} from './PlanChoice';
import {styles} from './styles';
import {usePaywallViewModel, type PaywallViewModel} from './usePaywallViewModel';

/** Below this height the features would push the plans off the screen, so they follow them. */
const MIN_HEIGHT_FOR_FEATURES_FIRST = 760;

interface PlanSummaryProps {
  viewModel: PaywallViewModel;
  reason: PaywallReason;
}

function PlanSummary({viewModel, reason}: PlanSummaryProps): ReactElement {
  const date = viewModel.expiryDate;
  switch (viewModel.planStatus) {
    case 'premium':
      return (
        <Banner
          icon="crown"
          tone="gold"
          title={t('paywall.activeUntil', {date})}
          message={t('paywall.manageHint')}
        />
      );
    case 'lapsed':
      return (
        <Banner
          icon="history"
          tone="warning"
          title={t('paywall.lapsedTitle', {date})}
          message={t(reason === 'general' ? 'paywall.lapsedMessage' : `paywall.reasons.${reason}`)}
        />
      );
    case 'free':
      return (
        <Card isHighlighted style={styles.reason}>
          <Text variant="caption">{t(`paywall.reasons.${reason}`)}</Text>
        </Card>
      );
  }
}

export function PaywallScreen({navigation, route}: ScreenProps<'Paywall'>): ReactElement {
  const viewModel = usePaywallViewModel();
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_FEATURES_FIRST;
  const {stage} = viewModel;
  const title = t(stage === 'premium' ? 'paywall.activeTitle' : 'paywall.title');
  const arePlansShown = stage === 'loading' || stage === 'ready';
  const {reason, nextRoute} = route.params;
  const closePaywall = (): void => navigation.goBack();
  const finishUpgrade = (): void =>
    nextRoute ? navigation.replace(nextRoute.name, nextRoute.params) : closePaywall();
  return (
    <Screen
      hasFooterBorder={isShortScreen}
      contentStyle={styles.content}
      header={
        <View style={styles.header}>
          <SectionLabel color="gold">{t('paywall.product')}</SectionLabel>
          <IconButton icon="close" label={t('common.close')} onPress={closePaywall} />
        </View>
      }
      footer={
        <>
          <MainAction viewModel={viewModel} onClose={closePaywall} onDone={finishUpgrade} />
          <FooterLinks viewModel={viewModel} />
        </>
      }>
      <Text role="heading" variant={isShortScreen ? 'title' : 'score'} maxScale={1.2}>
        {isShortScreen ? title.replace('\n', ' ') : title}
      </Text>
      <PlanSummary viewModel={viewModel} reason={reason} />
      {!isShortScreen && <FeatureList />}
      {stage === 'loading' && <PlanChoiceSkeleton />}
      {stage === 'ready' && <PlanChoice viewModel={viewModel} />}
      {!isShortScreen && !arePlansShown && (
        <View style={styles.illustration}>
          <Illustration name={stage === 'premium' ? 'podium' : 'kick'} size={148} />
        </View>
      )}
      {isShortScreen && <FeatureList />}
    </Screen>
  );
}
