import { clientDocumentSchema, DOCUMENT_KIND_LABELS } from '@aurelane/domain/document';
import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { buildIssuedKey, formatByteCount } from '@aurelane/domain/media';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { useFormContext } from 'react-hook-form';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { z } from 'zod';

import FileButton from '../../components/FileButton';
import InstantText from '../../components/InstantText';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { uploadFile } from '../../data/files';
import { queryDocuments } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { SelectField, TextField } from '../../forms/fields';
import FileField from '../../forms/FileField';
import FormDialog from '../../forms/FormDialog';
import { useNewId } from '../../hooks/useNewId';

const KIND_OPTIONS = clientDocumentSchema.shape.kind.options.map((kind) => ({
  value: kind,
  label: DOCUMENT_KIND_LABELS[kind],
}));
const formSchema = clientDocumentSchema
  .extend({ file: z.file('Choose a file.') })
  .transform(({ file, ...input }) => input);

const COLUMNS = [
  {
    header: 'Document',
    renderCell: ({ title, kind, pages, byteCount }) => (
      <Summary
        title={title}
        detail={joinDetails(DOCUMENT_KIND_LABELS[kind], formatCount(pages, 'page'), formatByteCount(byteCount))}
      />
    ),
  },
  { header: 'Added', renderCell: ({ createdAt }) => <InstantText instant={createdAt} /> },
  {
    header: 'File',
    isAction: true,
    renderCell: ({ fileKey, title }) => <FileButton fileKey={fileKey} fileName={title} />,
  },
];

function DocumentFileField() {
  const { setValue } = useFormContext();
  // A stored file never changes, so another file needs another key.
  const renewDocumentId = () => setValue('documentId', crypto.randomUUID());
  return (
    <FileField
      name="file"
      label="Drop a PDF or a picture here"
      maxByteCount={MAX_FILE_BYTE_COUNT}
      onSelect={renewDocumentId}
    />
  );
}

function UploadDocumentDialog({ userId }) {
  return (
    <FormDialog
      title="Upload a document"
      description="It appears in the client’s Documents."
      operation="uploadClientDocument"
      schema={formSchema}
      defaultValues={{ userId, documentId: useNewId(), kind: 'contract', title: '', file: null }}
      submitLabel="Upload"
      successText="Document uploaded."
      onBeforeCall={(client, { documentId, file }) => uploadFile(client, buildIssuedKey(userId, documentId), file)}
    >
      <TextField name="title" label="Title" data-autofocus />
      <SelectField name="kind" label="File under" data={KIND_OPTIONS} />
      <DocumentFileField />
    </FormDialog>
  );
}

export default function DocumentTable({ account }) {
  const action = (
    <DialogButton label="Upload document" variant="default" size="xs" isAvailable={account.status !== 'deleted'}>
      <UploadDocumentDialog userId={account.id} />
    </DialogButton>
  );
  return (
    <QueryTable
      title="Documents"
      action={action}
      query={queryDocuments(account.id)}
      columns={COLUMNS}
      empty={{ icon: IoDocumentTextOutline, text: 'Upload a contract, an invoice or a statement.' }}
    />
  );
}
