import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {ScoringLimitSheet} from 'components/ScoringLimit';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {t} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {styles} from './styles';
import {useJoinRingViewModel} from './useJoinRingViewModel';
import {Viewfinder} from './Viewfinder';

const ROLES = ['watcher', 'scorer'] as const;

export function JoinRingScreen({route}: ScreenProps<'JoinRing'>): ReactElement {
  const viewModel = useJoinRingViewModel(route.params?.code);
  const {cameraStatus, scoringLimitPrompt} = viewModel;
  return (
    <Screen
      header={<Header title={t('joinRing.title')} />}
      footer={
        <Button
          label={t('joinRing.join')}
          isLoading={viewModel.isJoining}
          onPress={viewModel.submitCode}
        />
      }>
      <Section title={t('joinRing.role')}>
        <SegmentedControl
          label={t('joinRing.role')}
          options={ROLES.map(value => ({value, text: t(`joinRing.roles.${value}`)}))}
          value={viewModel.role}
          onChange={viewModel.setRole}
        />
        <Text variant="caption" color="textSecondary" maxScale={1.3}>
          {t(`joinRing.roleHints.${viewModel.role}`)}
        </Text>
      </Section>
      {cameraStatus === 'scanning' && (
        <Viewfinder
          hasForeignCode={viewModel.hasScannedForeignCode}
          onScan={viewModel.handleScan}
          onError={viewModel.reportCameraError}
        />
      )}
      <Section title={t(cameraStatus === 'scanning' ? 'joinRing.orEnterCode' : 'joinRing.code')}>
        {/* No maxLength: it would cut a pasted link. */}
        <TextField
          label={t('joinRing.code')}
          placeholder={t('joinRing.codePlaceholder')}
          variant="title"
          value={viewModel.codeText}
          onChangeText={viewModel.changeCodeText}
          error={viewModel.codeError}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={viewModel.submitCode}
          style={[styles.code, viewModel.codeText !== '' && styles.enteredCode]}
        />
        {(cameraStatus === 'denied' || cameraStatus === 'failed') && (
          <Text variant="caption" color="textSecondary">
            {t(cameraStatus === 'denied' ? 'joinRing.cameraDenied' : 'joinRing.cameraFailed')}
          </Text>
        )}
      </Section>
      {scoringLimitPrompt && <ScoringLimitSheet {...scoringLimitPrompt} />}
    </Screen>
  );
}
