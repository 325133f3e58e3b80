import { useNavigation } from '@react-navigation/native';

/** Returns `openTab(name, params)`, which also closes the screens that cover the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (name, params) => navigation.navigate('Tabs', { screen: name, params }, { pop: true });
}
