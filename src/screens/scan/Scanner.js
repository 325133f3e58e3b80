import { MAX_SCAN_PAGE_COUNT } from '@aurelane/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import CameraArea from './CameraArea';
import PageStrip from './PageStrip';
import ScanControls from './ScanControls';
import { useScanPages } from './useScanPages';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { assertStorableFile } from '../../utils/assertStorableFile';
import { buildScanHtml, PAGE_LONG_SIDES } from '../../utils/scanPages';
import Screen from '../common/Screen';
import { useAction, useToastAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

function describeProgress({ pages, retakeIndex, freePageCount }) {
  if (retakeIndex !== -1) {
    return `Retaking page ${retakeIndex + 1}`;
  }
  return freePageCount > 0
    ? `Page ${pages.length + 1} of up to ${MAX_SCAN_PAGE_COUNT}`
    : `A scan has at most ${MAX_SCAN_PAGE_COUNT} pages`;
}

export default function Scanner({ passenger, title }) {
  const navigation = useNavigation();
  const { createId, picker, printer } = useServices();
  const { fileStore, mutationQueue } = useSession();
  const scan = useScanPages();
  const cameraRef = useRef(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardGuard(scan.pages.length > 0);

  const addition = useToastAction(async (loadImages) => scan.addImages(await loadImages()));
  const upload = useAction(async () => {
    const bytes = await printer.printPdf(buildScanHtml(scan.pages));
    assertStorableFile(bytes);
    const documentId = createId();
    await fileStore.saveToOutbox(documentId, bytes);
    await mutationQueue.enqueueMutation('uploadScan', {
      documentId,
      passengerId: passenger.id,
      fullName: passenger.fullName,
      pages: scan.pages.length,
    });
    allowLeaving();
    navigation.goBack();
  });
  const isBusy = addition.isPending || upload.isPending;
  const canAdd = scan.freePageCount > 0 && !isBusy;

  return (
    <Screen
      title={title}
      titleVariant="label"
      subtitle={describeProgress(scan)}
      trailing={
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
          variant="plain"
          isDisabled={!isCameraReady}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      hasSyncBanner={false}
      isScrollable={false}
      footer={
        <>
          <PageStrip scan={scan} />
          <FieldError message={upload.errorMessage} />
          <ScanControls
            canImport={canAdd}
            canCapture={canAdd && isCameraReady}
            canFinish={scan.pages.length > 0 && scan.failedIndex === -1 && !addition.isPending}
            isFinishing={upload.isPending}
            onImport={() =>
              addition.runAction(() => picker.pickPhotos({ maxCount: scan.freePageCount, longSides: PAGE_LONG_SIDES }))
            }
            onCapture={() => addition.runAction(async () => [await cameraRef.current.captureImage(PAGE_LONG_SIDES)])}
            onFinish={upload.runAction}
          />
        </>
      }
    >
      <CameraArea
        cameraRef={cameraRef}
        isTorchOn={isTorchOn}
        isReady={isCameraReady}
        isPaused={!canAdd}
        onReadyChange={setIsCameraReady}
      />
      {discardSheet}
    </Screen>
  );
}
