import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { formatByteCount } from '@aurelane/domain/media';
import { toByteArray } from 'base64-js';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';

const PHOTO_LONG_SIDE = 2000;

/** Calls `onChoose(pickFile)`. `pickFile` resolves with `{ name, bytes }`, or with nothing if the user cancels. */
export default function AttachSheet({ onChoose, onClose }) {
  const { picker } = useServices();

  async function pickPhoto() {
    const [photo] = await picker.pickPhotos({ maxCount: 1, longSides: [PHOTO_LONG_SIDE] });
    return photo && { name: 'Photo.jpg', bytes: toByteArray(photo[0]) };
  }

  return (
    <Sheet title="Attach" onClose={onClose}>
      <RowGroup>
        <ListRow icon="image-outline" title="Photo" subtitle="From your library" onPress={() => onChoose(pickPhoto)} />
        <ListRow
          icon="document-outline"
          title="File"
          subtitle={`A PDF or image, up to ${formatByteCount(MAX_FILE_BYTE_COUNT)}`}
          onPress={() => onChoose(picker.pickFile)}
        />
      </RowGroup>
    </Sheet>
  );
}
