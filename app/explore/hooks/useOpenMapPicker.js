import { useNavigation } from '@react-navigation/native';

export default function useOpenMapPicker() {
  const navigation = useNavigation();
  return () => navigation.navigate('MapPicker');
}
