import { useAction } from './useAction';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

/** Offers Share and Save to Files for the bytes that `loadBytes` resolves with. `waitMessage` disables both. */
export default function ShareSheet({ title, message, contentType, loadBytes, waitMessage, onClose, children }) {
  const { sharing } = useServices();
  const showToast = useToast();
  const { runAction, isPending, errorMessage } = useAction(
    async (exportFile) => {
      await exportFile({ title, contentType, bytes: await loadBytes() });
      onClose();
    },
    { hasSuccessFeedback: false },
  );
  const isDisabled = isPending || Boolean(waitMessage);

  async function saveFile(file) {
    if (await sharing.saveFile(file)) {
      showToast('Saved to Files.');
    }
  }

  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="share-outline"
          title="Share"
          disabled={isDisabled}
          onPress={() => runAction(sharing.shareFile)}
        />
        <ListRow
          icon="folder-outline"
          title="Save to Files"
          disabled={isDisabled}
          onPress={() => runAction(saveFile)}
        />
        {children}
      </RowGroup>
      {isDisabled && <Footnote>{waitMessage || 'Preparing the file…'}</Footnote>}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
