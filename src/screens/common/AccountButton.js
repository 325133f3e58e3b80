import { useNavigation } from '@react-navigation/native';

import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import { useProfile } from '../../context/queryHooks';

export default function AccountButton() {
  const navigation = useNavigation();
  const { name } = useProfile();
  return (
    <Touchable aria-label="Account" onPress={() => navigation.navigate('Account')}>
      <Avatar name={name} />
    </Touchable>
  );
}
