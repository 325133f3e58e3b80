import { formatByteCount, PDF_CONTENT_TYPE } from '@aurelane/domain/media';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import BytesImage from '../../components/BytesImage';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Touchable from '../../components/Touchable';
import TransferProgress from '../../components/TransferProgress';
import { useUploadFraction } from '../../context/mutationHooks';
import { colors, layout, radii } from '../../styles/tokens';
import { useFileBytes } from '../documents/useFileBytes';

function Photo({ fileKey, contentType, title, onPress }) {
  const { bytes, error } = useFileBytes(fileKey);
  const placeholder = error ? <Icon name="image-outline" tone="subdued" size={32} /> : <ActivityIndicator />;
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.photo}>
      {bytes ? <BytesImage bytes={bytes} contentType={contentType} style={StyleSheet.absoluteFill} /> : placeholder}
    </Touchable>
  );
}

export default function MessageAttachment({ message, style }) {
  const navigation = useNavigation();
  const uploadFraction = useUploadFraction(message.id);
  const { name, contentType, byteCount } = message.attachment;
  const attachment = { title: name, contentType, fileKey: message.attachmentKey };
  const openAttachment = () => navigation.navigate('DocumentViewer', { attachment });

  return (
    <View style={[layout.tightStack, style]}>
      {contentType === PDF_CONTENT_TYPE ? (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={name}
            subtitle={`PDF · ${formatByteCount(byteCount)}`}
            onPress={openAttachment}
          />
        </RowGroup>
      ) : (
        <Photo {...attachment} onPress={openAttachment} />
      )}
      {uploadFraction !== undefined && <TransferProgress label="Uploading" fraction={uploadFraction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    ...layout.centered,
    height: 190,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
