import { formatByteCount } from '@aurelane/domain/media';
import { Group, Input } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useFormContext } from 'react-hook-form';
import { IoCloudUploadOutline, IoDocumentTextOutline } from 'react-icons/io5';

import { useField } from './useField';
import Summary from '../components/Summary';
import { getToneColor } from '../styles/theme';

/** The form value is a File, or null. */
export default function FileField({ name, label, maxByteCount, onSelect }) {
  const { setError, clearErrors } = useFormContext();
  const { value: file, onChange, error } = useField(name);
  const Icon = file ? IoDocumentTextOutline : IoCloudUploadOutline;
  const sizeLimit = formatByteCount(maxByteCount);

  function selectFile([selectedFile]) {
    clearErrors();
    onChange(selectedFile);
    onSelect(selectedFile);
  }

  return (
    <div>
      <Dropzone
        multiple={false}
        maxSize={maxByteCount}
        onDrop={selectFile}
        onReject={() => setError(name, { message: `Choose one file of at most ${sizeLimit}.` })}
        aria-label={label}
        mt={4}
      >
        <Group justify="center" wrap="nowrap" py={file ? 0 : 'md'}>
          <Icon size={26} color={getToneColor('accent')} aria-hidden />
          <Summary
            title={file?.name ?? label}
            detail={file ? 'Drop or choose another file to replace it' : `Or click to choose one, up to ${sizeLimit}`}
          />
        </Group>
      </Dropzone>
      {error && (
        <Input.Error role="alert" mt={6}>
          {error}
        </Input.Error>
      )}
    </div>
  );
}
