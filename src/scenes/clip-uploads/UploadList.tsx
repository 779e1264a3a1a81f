import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {ListGroup} from 'components/List';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useClipCaption} from 'data/hooks/useClipCaption';
import type {ClipUpload} from 'data/redux/slices/clipUploads';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {Thumbnail} from 'scenes/clip-list/Thumbnail';
import {useServices} from 'services';
import {styles} from './styles';
import {UploadStatus, useUploadStatus} from './UploadStatus';
import {useUploadAction} from './useUploadAction';

interface UploadRowProps {
  upload: ClipUpload;
  showsAthlete?: boolean;
}

function UploadRow({upload, showsAthlete}: UploadRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {clipFiles} = useServices();
  const {athleteName, title} = useClipCaption(upload);
  const {text: statusText} = useUploadStatus(upload);
  const action = useUploadAction(upload);
  const shownName = showsAthlete ? athleteName : undefined;
  return (
    <View style={styles.row}>
      <Row gap="xs">
        <Touchable
          label={joinDetails(t('clips.review.title'), title, shownName, statusText)}
          onPress={() => navigation.navigate('ClipReview', {clipId: upload.id})}
          style={styles.summary}>
          <Thumbnail
            uri={upload.thumbnailPath && clipFiles.getUri(upload.thumbnailPath)}
            durationSec={upload.durationSec}
          />
          <View style={styles.fill}>
            <Text variant="bodyStrong" maxScale={1.15}>
              {title}
            </Text>
            {shownName !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={1} maxScale={1.15}>
                {shownName}
              </Text>
            )}
          </View>
        </Touchable>
        {action && <IconButton {...action} />}
      </Row>
      <UploadStatus upload={upload} />
    </View>
  );
}

interface UploadListProps {
  uploads: ClipUpload[];
  showsAthlete?: boolean;
}

export function UploadList({uploads, showsAthlete}: UploadListProps): ReactElement {
  return (
    <ListGroup>
      {uploads.map(upload => (
        <UploadRow key={upload.id} upload={upload} showsAthlete={showsAthlete} />
      ))}
    </ListGroup>
  );
}
