import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../api/community';
import { usePhotoPicker } from '../../hooks/community/usePhotoPicker';
import { useLocale } from '../../hooks/useLocale';
import { PHOTO_SOURCES } from '../../services/photoPicker';
import { Button, Column, ErrorText, Row, Text } from '../ui';
import { DraftPhoto } from './DraftPhoto';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline' } as const;

interface PhotoAttachmentsProps {
  photoUris: string[];
  isLocked: boolean;
  onChange: (update: (photoUris: string[]) => string[]) => void;
}

export function PhotoAttachments({ photoUris, isLocked, onChange }: PhotoAttachmentsProps) {
  const { editor: text } = useLocale().community;
  const [hasLostPhoto, setHasLostPhoto] = useState(false);
  const { sources, pickPhotos, pendingSource, hasFailed } = usePhotoPicker((pickedUris) => {
    setHasLostPhoto(false);
    onChange((uris) => [...new Set([...uris, ...pickedUris])]);
  });
  const freeCount = MAX_PHOTO_COUNT - photoUris.length;
  const removePhoto = (uri: string) => onChange((uris) => uris.filter((other) => other !== uri));

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="captionStrong" color="onSurfaceVariant">
          {text.photos}
        </Text>
        <Text variant="caption">
          {photoUris.length} / {MAX_PHOTO_COUNT}
        </Text>
      </Row>
      {photoUris.length > 0 && (
        <Row>
          {photoUris.map((uri, index) => (
            <DraftPhoto
              key={uri}
              uri={uri}
              index={index}
              isLocked={isLocked}
              onRemove={() => removePhoto(uri)}
              onFileMissing={() => {
                setHasLostPhoto(true);
                removePhoto(uri);
              }}
            />
          ))}
          {Array.from({ length: freeCount }, (_, index) => (
            <Column key={index} isFlexible />
          ))}
        </Row>
      )}
      {freeCount > 0 && !!sources?.length && (
        <Row>
          {sources.map((source) => (
            <Button
              key={source}
              label={text.sources[source]}
              icon={SOURCE_ICONS[source]}
              variant="secondary"
              isCompact
              isLoading={pendingSource === source}
              isDisabled={isLocked || (!!pendingSource && pendingSource !== source)}
              onPress={() => pickPhotos({ source, maxCount: freeCount })}
              style={styles.sourceButton}
            />
          ))}
        </Row>
      )}
      <ErrorText error={hasFailed ? text.pickFailed : null} />
      <ErrorText error={hasLostPhoto ? text.photoLost : null} />
      {PHOTO_SOURCES.filter((source) => sources?.includes(source) === false).map((source) => (
        <Text key={source} variant="caption">
          {text.sourceRefused[source]}
        </Text>
      ))}
      {photoUris.length > 0 && <Text variant="caption">{text.photoPrivacy}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  sourceButton: { flex: 1 },
});
