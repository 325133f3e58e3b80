import { OPERATION_LABELS } from '../../console/src/pages/accounts/operationLabels';
import { requireNative } from '../support/requireNative';

const { OPERATIONS } = requireNative('./functions/src/operations.js');

describe('OPERATION_LABELS', () => {
  it('labels every staff operation', () => {
    const staffOperationNames = Object.keys(OPERATIONS).filter((name) => OPERATIONS[name].roles?.includes('staff'));

    expect(staffOperationNames.filter((name) => !OPERATION_LABELS[name])).toEqual([]);
  });
});
