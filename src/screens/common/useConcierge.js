import { useToastAction } from './useAction';
import { useOpenTab } from './useOpenTab';
import { useProfile } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';

export function useConcierge() {
  const { concierge } = useProfile();
  const { contacts, linking } = useServices();
  const openTab = useOpenTab();
  return {
    concierge,
    callConcierge: useToastAction(() => linking.callPhone(concierge.phone)).runAction,
    saveConciergeContact: useToastAction(() => contacts.presentNewContact(concierge)).runAction,
    messageConcierge: () => openTab('Messages'),
  };
}
