import { ID_TYPE_LABELS } from '@aurelane/domain/passenger';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { useFormAction } from '../common/useAction';

/** The editor's scan row. A scan is filed under the saved ID, so an edited form is saved first. */
export function useScanAction({ form, passengerId, hasChanges, savePassenger, allowLeaving }) {
  const navigation = useNavigation();
  const idLabel = ID_TYPE_LABELS[useWatch({ control: form.control, name: 'idType' })].toLowerCase();
  const { submitForm, errorMessage } = useFormAction(form, async (fields) => {
    await savePassenger(fields);
    allowLeaving();
    navigation.replace('ScanDocument', { passengerId });
  });

  return hasChanges
    ? { label: `Save and scan ${idLabel}`, startScan: submitForm, errorMessage }
    : { label: `Scan ${idLabel}`, startScan: () => navigation.navigate('ScanDocument', { passengerId }) };
}
