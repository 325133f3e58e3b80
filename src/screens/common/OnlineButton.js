import Button from '../../components/Button';
import Footnote from '../../components/Footnote';
import { useIsOnline } from '../../context/queryHooks';

/** A button for an action that is never queued. Offline, it is disabled and shows `offlineMessage`. */
export default function OnlineButton({ offlineMessage, isDisabled, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Footnote>{offlineMessage}</Footnote>}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
