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
import { DEFAULT_CURRENCY } from '../../utils/formValues';

const MONTH_OPTION_COUNT = 36;

/** Unlike `file.text()`, FileReader follows a byte order mark, which Excel's "Unicode Text" has. */
function readFileText(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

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
  const [csvText, setCsvText] = useState(null);
  const result = useMemo(
    () => (csvText === null ? { lines: [], errors: [] } : parseStatementCsv(csvText, { month, currency })),
    [csvText, month, currency],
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
        onSelect={async (file) => setCsvText(await readFileText(file))}
      />
      {errors.lines && csvText === null && <Notice tone="danger">Add a CSV file first.</Notice>}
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
