import { PDF_CONTENT_TYPE } from '@aurelane/domain/media';
import { Box, Button, Image, Modal, Stack } from '@mantine/core';
import { useEffect, useState } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';

import { fetchFile } from '../data/files';
import { useAction } from '../hooks/useAction';

/** Opening a file is audited, so it is fetched only on a click. */
export default function FileButton({ fileKey, fileName, label = 'Open', ...buttonProps }) {
  const [file, setFile] = useState(null);
  const { isPending, runAction: openFile } = useAction(async (client) => {
    const blob = await fetchFile(client, fileKey);
    setFile({ url: URL.createObjectURL(blob), isPdf: blob.type === PDF_CONTENT_TYPE });
  });

  useEffect(() => () => file && URL.revokeObjectURL(file.url), [file]);

  return (
    <>
      <Button
        variant="default"
        size="xs"
        leftSection={<IoDocumentTextOutline size={15} />}
        aria-label={`Open ${fileName}`}
        loading={isPending}
        onClick={openFile}
        {...buttonProps}
      >
        {label}
      </Button>
      <Modal opened={file !== null} onClose={() => setFile(null)} title={fileName} size={960}>
        {file && (
          <Stack align="flex-end">
            {file.isPdf ? (
              <Box component="iframe" src={file.url} title={fileName} w="100%" h="68vh" bd={0} bdrs={10} />
            ) : (
              <Image src={file.url} alt={fileName} mah="68vh" fit="contain" />
            )}
            <Button component="a" href={file.url} download={fileName}>
              Download
            </Button>
          </Stack>
        )}
      </Modal>
    </>
  );
}
