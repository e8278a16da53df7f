import { Image } from 'expo-image';

import logoImage from '../../assets/logo.png';

export default function Logo({ size }) {
  return <Image source={logoImage} style={{ width: size, height: size }} />;
}
