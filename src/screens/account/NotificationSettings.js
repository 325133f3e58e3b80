import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { useMutations } from '../../context/mutationHooks';
import { useProfile } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';
import { useToastAction } from '../common/useAction';
import PermissionNotice from '../notifications/PermissionNotice';

const CATEGORIES = [
  { name: 'flight', icon: 'airplane-outline', title: 'Quotes and flights' },
  { name: 'statement', icon: 'receipt-outline', title: 'Statements and payments' },
  { name: 'offer', icon: 'pricetag-outline', title: 'Empty-leg offers' },
];

export default function NotificationSettings() {
  const { notifPrefs } = useProfile();
  const { mutationQueue } = useSession();
  const pendingFields = Object.assign({}, ...useMutations('updateSettings').map((mutation) => mutation.input));
  const saveFields = useToastAction((fields) => mutationQueue.enqueueMutation('updateSettings', fields));

  return (
    <>
      <PermissionNotice message="We can tell you the moment a quote, update or reply arrives." shouldShowDenial />
      <RowGroup>
        {CATEGORIES.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            isOn={pendingFields[`notifPrefs.${name}`] ?? notifPrefs[name]}
            onChange={(isOn) => saveFields.runAction({ [`notifPrefs.${name}`]: isOn })}
          />
        ))}
      </RowGroup>
      <Footnote>Messages from operations always notify you.</Footnote>
    </>
  );
}
