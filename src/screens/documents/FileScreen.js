import { PDF_CONTENT_TYPE } from '@aurelane/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import FileLoadState from './FileLoadState';
import ImageViewer from './ImageViewer';
import { useFileBytes } from './useFileBytes';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useSession } from '../../context/SessionContext';
import { logFailure } from '../../utils/logFailure';
import OperationSheet from '../common/OperationSheet';
import Screen from '../common/Screen';
import ShareSheet from '../common/ShareSheet';
import { useDiscardGuard } from '../common/useDiscardGuard';
import PdfViewer from '../pdfViewer/PdfViewer';

export default function FileScreen({ file }) {
  const { title, fileKey, contentType } = file;
  const navigation = useNavigation();
  const { fileStore } = useSession();
  const { bytes, ...loadState } = useFileBytes(fileKey);
  const [position, setPosition] = useState(null);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [hasUnsavedMarkup, setHasUnsavedMarkup] = useState(false);
  const { allowLeaving, discardSheet } = useDiscardGuard(hasUnsavedMarkup);
  const closeSheet = () => setOpenSheetName(null);
  const isPdf = contentType === PDF_CONTENT_TYPE;

  function leaveDeletedScan() {
    fileStore.deleteDownload(fileKey).catch(logFailure('Download deletion'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      titleVariant="label"
      subtitle={position && `Page ${position.pageNumber} of ${position.pageCount} · markup is private`}
      trailing={
        <IconButton
          icon="share-outline"
          label="Share or save"
          variant="plain"
          tone="accent"
          isDisabled={!bytes}
          onPress={() => setOpenSheetName('share')}
        />
      }
      hasSyncBanner={false}
      isScrollable={false}
    >
      {!bytes && <FileLoadState {...loadState} />}
      {bytes && !isPdf && <ImageViewer bytes={bytes} contentType={contentType} label={title} />}
      {bytes && isPdf && (
        <PdfViewer
          bytes={bytes}
          loadMarkup={() => fileStore.loadMarkup(fileKey)}
          saveMarkup={(markup) => fileStore.saveMarkup(fileKey, markup)}
          onPageChange={setPosition}
          onSaveFailureChange={setHasUnsavedMarkup}
          onShare={() => setOpenSheetName('share')}
        />
      )}
      {openSheetName === 'share' && (
        <ShareSheet
          title={title}
          message={isPdf && 'Your markup stays on this phone.'}
          contentType={contentType}
          loadBytes={() => bytes}
          onClose={closeSheet}
        >
          {file.kind === 'id_scan' && (
            <ListRow
              icon="trash-outline"
              tone="danger"
              title="Delete scan"
              onPress={() => setOpenSheetName('delete')}
            />
          )}
        </ShareSheet>
      )}
      {openSheetName === 'delete' && (
        <OperationSheet
          title="Delete this scan?"
          message="It will be erased from your account."
          confirmLabel="Delete"
          isDestructive
          functionName="deleteScanDocument"
          input={{ documentId: file.id }}
          onSuccess={leaveDeletedScan}
          onClose={closeSheet}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
