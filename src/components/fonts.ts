import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { useFonts } from 'expo-font';

/** True once the bundled fonts have loaded, or have failed to and the system's stand in. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, RobotoSlab_700Bold });
  return loaded || error !== null;
}
