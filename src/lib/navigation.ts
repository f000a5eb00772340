import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { StackParams } from '@/constants/routes';

export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** A sheet's content is mounted outside the stack, so only `navigate` is available there. */
export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
