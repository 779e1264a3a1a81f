import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {SampleCard} from './SampleCard';
import {styles} from './styles';
import {usePracticeViewModel} from './usePracticeViewModel';

export function PracticeScreen(): ReactElement {
  const viewModel = usePracticeViewModel();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const footer = viewModel.canReset && (
    <Button
      label={t('practice.reset')}
      variant="secondary"
      icon="restore"
      onPress={() => setIsConfirmingReset(true)}
    />
  );

  return (
    <Screen header={<Header title={t('practice.title')} />} footer={footer}>
      <View style={styles.introduction}>
        <Text variant="total" maxScale={1.15}>
          {t('practice.heading')}
        </Text>
        <Text color="textSecondary">{t('practice.introduction')}</Text>
      </View>
      {viewModel.samples.map(sample => (
        <SampleCard key={sample.eventType} sample={sample} />
      ))}
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('practice.resetTitle')}
          message={t('practice.resetMessage')}
          confirmLabel={t('practice.resetConfirm')}
          onConfirm={() => {
            viewModel.resetPractice();
            setIsConfirmingReset(false);
          }}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
