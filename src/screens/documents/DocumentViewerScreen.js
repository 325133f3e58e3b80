import FileScreen from './FileScreen';
import { useRecord } from '../../context/queryHooks';
import FallbackScreen from '../common/FallbackScreen';

/** Opens the document `documentId`, or a message's `attachment`: `{ title, fileKey, contentType }`. */
export default function DocumentViewerScreen({ route }) {
  const { documentId, attachment } = route.params;
  const result = useRecord('documents', documentId);
  const file = attachment ?? result.record;
  if (!file) {
    return <FallbackScreen title="Document" result={result} />;
  }
  return <FileScreen key={file.fileKey} file={file} />;
}
