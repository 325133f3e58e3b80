import { convertInstantToDeviceTime, formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { addLocalMonths, getLocalMonth } from '@aurelane/domain/localTime';
import { newStatementSchema } from '@aurelane/domain/statement';
import { parseStatementCsv } from '@aurelane/domain/statementCsv';
import { MAX_STATEMENT_CSV_BYTE_COUNT } from '@aurelane/domain/statementLimits';
import { useEffect, useMemo, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { StatementErrors, StatementPreview } from './statementPreview';
import Notice from '../../components/Notice';
import { queryStatements } from '../../data/queries';
import { useRecords } from '../../data/useRecords';
import { CurrencyField, FieldRow, SelectField } from '../../forms/fields';
import FileField from '../../forms/FileField';
import FormDialog from '../../forms/FormDialog';
import { useMountTime } from '../../hooks/useCurrentTime';
import { useNewId } from '../../hooks/useNewId';
import { decodeText } from '../../utils/decodeText';
import { DEFAULT_CURRENCY } from '../../utils/formValues';

const MONTH_OPTION_COUNT = 36;

function listMonthOptions(currentMonth) {
  return Array.from({ length: MONTH_OPTION_COUNT }, (_, index) => {
    const month = addLocalMonths(currentMonth, -index);
    return { value: month, label: formatMonthAndYear(`${month}-01`) };
  });
}

function RevisionNotice({ aircraft }) {
  const month = useWatch({ name: 'month' });
  const { data: statements } = useRecords(queryStatements(aircraft), MONTH_OPTION_COUNT);
  return (
    statements.some((statement) => statement.month === month) && (
      <Notice tone="accent">This month is already posted. Posting again issues a revision.</Notice>
    )
  );
}

function CsvFields() {
  const { setValue } = useFormContext();
  const { errors } = useFormState();
  const [month, currency] = useWatch({ name: ['month', 'currency'] });
  const [csv, setCsv] = useState(null);
  const result = useMemo(
    () => (csv === null ? { lines: [], errors: [] } : parseStatementCsv(csv.text, { month, currency })),
    [csv, month, currency],
  );

  useEffect(() => {
    setValue('lines', result.lines);
  }, [result, setValue]);

  return (
    <>
      <FileField
        name="file"
        label="Drop the month’s CSV here"
        maxByteCount={MAX_STATEMENT_CSV_BYTE_COUNT}
        onSelect={async (file) => setCsv(decodeText(new Uint8Array(await file.arrayBuffer())))}
      />
      {errors.lines && csv === null && <Notice tone="danger">Add a CSV file first.</Notice>}
      {csv?.isEncodingAssumed && (
        <Notice tone="accent">If any letters look wrong below, save the file as CSV UTF-8 and add it again.</Notice>
      )}
      {result.errors.length > 0 && <StatementErrors errors={result.errors} />}
      {result.lines.length > 0 && <StatementPreview lines={result.lines} currency={currency} />}
    </>
  );
}

export default function PostStatementDialog({ aircraft }) {
  const currentMonth = getLocalMonth(convertInstantToDeviceTime(useMountTime()));
  const defaultValues = {
    userId: aircraft.ownerId,
    aircraftId: aircraft.id,
    statementId: useNewId(),
    month: addLocalMonths(currentMonth, -1),
    currency: DEFAULT_CURRENCY,
    lines: [],
    file: null,
  };
  return (
    <FormDialog
      title={`Post a statement for ${aircraft.tailNumber}`}
      description="The CSV has the columns date, category, description, vendor and amount. Revenue is negative."
      size={900}
      operation="postStatement"
      schema={newStatementSchema}
      defaultValues={defaultValues}
      submitLabel="Sign and post"
      successText="Statement posted."
    >
      <FieldRow>
        <SelectField name="month" label="Month" data={listMonthOptions(currentMonth)} data-autofocus />
        <CurrencyField name="currency" />
      </FieldRow>
      <RevisionNotice aircraft={aircraft} />
      <CsvFields />
    </FormDialog>
  );
}
