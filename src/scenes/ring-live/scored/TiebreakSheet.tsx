import {useState, type ReactElement} from 'react';
import {sumScores, type Tiebreak} from '@domain';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListGroup, ListRow} from 'components/List';
import {Row} from 'components/Row';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatScore, formatScores} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';
import {formatTiebreakTitle, getShortName} from 'i18n/formatRing';
import {useIsCompactLayout} from 'theme';
import {listTargetEntries, listTiebreakEntries, type ScoreTarget} from './scoreTargets';
import {styles} from './styles';
import {useScoreActions} from './useScoreActions';

interface TiebreakSheetProps {
  view: RingView;
  tiebreak: Tiebreak;
  onEnterScore: (target: ScoreTarget) => void;
  onClose: () => void;
}

export function TiebreakSheet({
  view,
  tiebreak,
  onEnterScore,
  onClose,
}: TiebreakSheetProps): ReactElement {
  const {round, competitorIds: groupIds, pickedId} = tiebreak;
  const showToast = useToast();
  const {authorId, findOwnEntry, savePick, retractEntry} = useScoreActions(view);
  const [method, setMethod] = useState<'scores' | 'pick'>(pickedId === null ? 'scores' : 'pick');
  const isCompactLayout = useIsCompactLayout();
  const isEditable = canScore(view);
  const members = view.competitors.filter(({id}) => groupIds.includes(id));
  const ownPick = listTiebreakEntries(view, {round, groupIds}).find(
    entry => entry.isPick && entry.authorId === authorId,
  );

  function renderScoreRow({id, name}: {id: string; name: string}): ReactElement {
    const target = {competitorId: id, round, groupIds};
    const [entry] = listTargetEntries(view, target);
    const ownEntry = isEditable ? findOwnEntry(target) : undefined;
    const emptyText = (
      <Text variant="captionStrong" color={isEditable ? 'accentText' : 'textSecondary'}>
        {t(isEditable ? 'ringLive.enterScore' : 'ringLive.waiting')}
      </Text>
    );
    return (
      <Row key={id} gap="xs">
        <ListRow
          title={isCompactLayout ? formatShortName(name, members) : name}
          subtitle={entry && formatScores(entry.judgeScores)}
          label={t(entry ? 'ringLive.editScoreFor' : 'ringLive.enterScoreFor', {name})}
          trailing={
            entry ? (
              <Text variant="total">{formatScore(sumScores(entry.judgeScores))}</Text>
            ) : (
              emptyText
            )
          }
          onPress={isEditable ? () => onEnterScore(target) : undefined}
          style={styles.fill}
        />
        {ownEntry && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('ringLive.tiebreak.removeScoreOf', {name})}
            onPress={() => retractEntry(ownEntry)}
          />
        )}
      </Row>
    );
  }

  function renderPickRow({id, name}: {id: string; name: string}): ReactElement {
    function pickCompetitor(): void {
      const action = savePick({competitorId: id, round, groupIds});
      if (action) {
        showToast({message: t('ringLive.tiebreak.picked', {name: getShortName(view, id)}), action});
        onClose();
      }
    }
    const icon =
      id === pickedId ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="circle-outline" color="textSecondary" />
      );
    return (
      <ListRow
        key={id}
        title={name}
        label={t('ringLive.tiebreak.picked', {name})}
        trailing={icon}
        onPress={isEditable ? pickCompetitor : undefined}
      />
    );
  }

  const methods = (['scores', 'pick'] as const).map(value => ({
    value,
    text: t(`ringLive.tiebreak.${value}`),
  }));
  return (
    <Sheet
      title={formatTiebreakTitle(tiebreak)}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}>
      {isEditable && (
        <SegmentedControl
          label={t('ringLive.tiebreak.method')}
          options={methods}
          value={method}
          onChange={setMethod}
        />
      )}
      {isEditable && method === 'pick' && (
        <Text color="textSecondary">{t('ringLive.tiebreak.pickHint')}</Text>
      )}
      <ListGroup>{members.map(method === 'scores' ? renderScoreRow : renderPickRow)}</ListGroup>
      {isEditable && ownPick && (
        <Button
          variant="text"
          label={t('ringLive.tiebreak.removePick')}
          onPress={() => retractEntry(ownPick)}
        />
      )}
    </Sheet>
  );
}
