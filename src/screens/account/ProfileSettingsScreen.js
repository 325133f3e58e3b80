import AccountActions from './AccountActions';
import NotificationSettings from './NotificationSettings';
import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import SwitchRow from '../../components/SwitchRow';
import { useLock } from '../../context/lockHooks';
import { useServices } from '../../context/ServicesContext';
import ConciergeCard from '../common/ConciergeCard';
import Screen from '../common/Screen';
import { useToastAction } from '../common/useAction';

export default function ProfileSettingsScreen() {
  const { deviceInfo } = useServices();
  const { isEnabled, enrolledLevel, setLockEnabled } = useLock();
  const changeLock = useToastAction(setLockEnabled);
  const canUseLock = isEnabled || enrolledLevel === 'biometric';

  return (
    <Screen title="Profile Settings">
      <SectionTitle title="Security" />
      <RowGroup>
        <SwitchRow
          icon="finger-print"
          title="Biometric lock"
          subtitle={
            canUseLock
              ? 'Each time you open or return to the app'
              : 'Set up a face or fingerprint in your phone’s settings to use this.'
          }
          isOn={isEnabled}
          isDisabled={!canUseLock}
          onChange={changeLock.runAction}
        />
      </RowGroup>
      <SectionTitle title="Notifications" />
      <NotificationSettings />
      <ConciergeCard shouldShowPhone />
      <AccountActions />
      <Footnote>Aurelane {deviceInfo.appVersion}</Footnote>
      <Footnote>Airport data: OurAirports, GeoNames and © OpenStreetMap contributors</Footnote>
    </Screen>
  );
}
