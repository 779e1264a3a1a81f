import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import {t} from 'i18n';
import type {PaywallViewModel} from './usePaywallViewModel';

interface MainActionProps {
  viewModel: PaywallViewModel;
  onClose: () => void;
  onDone: () => void;
}

export function MainAction({viewModel, onClose, onDone}: MainActionProps): ReactElement {
  const {stage, selectedOffer, runningOperation} = viewModel;
  switch (stage) {
    case 'premium':
      return <Button label={t('common.done')} onPress={onDone} />;
    case 'pending':
      return (
        <>
          <Banner
            icon="cloud-clock-outline"
            tone="warning"
            title={t('paywall.pendingTitle')}
            message={viewModel.pendingMessage}
          />
          <FieldError message={viewModel.errorMessage} />
          <Button
            label={t('paywall.confirmNow')}
            isLoading={runningOperation === 'confirm'}
            onPress={viewModel.confirmReceipts}
          />
        </>
      );
    case 'unavailable':
      return (
        <>
          <Banner
            icon="storefront-outline"
            title={t('paywall.unavailableTitle')}
            message={t('paywall.unavailableMessage')}
          />
          <Button label={t('paywall.notNow')} variant="secondary" onPress={onClose} />
        </>
      );
    case 'failed':
      return (
        <>
          <Banner
            icon="cloud-off-outline"
            tone="error"
            title={t('paywall.plansFailedTitle')}
            message={t('paywall.plansFailedMessage')}
          />
          <Button label={t('common.retry')} icon="refresh" onPress={viewModel.reloadOffers} />
        </>
      );
    case 'loading':
    case 'ready':
      return (
        <>
          <FieldError message={viewModel.errorMessage} />
          <Button
            label={t(`paywall.continueWith.${selectedOffer?.id ?? 'yearly'}`)}
            isDisabled={!selectedOffer}
            isLoading={runningOperation === 'purchase'}
            onPress={() => selectedOffer && viewModel.purchasePlan(selectedOffer.id)}
          />
          {selectedOffer && (
            <Text variant="caption" color="textSecondary" align="center" maxScale={1.1}>
              {selectedOffer.terms}
            </Text>
          )}
        </>
      );
  }
}
