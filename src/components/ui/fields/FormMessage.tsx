import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '../Notice';
import type { FieldProps } from './FieldFrame';

/** Why a save failed, where no field is to blame. It belongs first in the footer, where it is always in sight. */
export function FormMessage<Values extends FieldValues>({ control }: Pick<FieldProps<Values>, 'control'>) {
  const message = useFormState({ control }).errors.root?.save?.message;
  if (!message) return null;
  return (
    <View className="w-full">
      <Notice tone="failed" message={message} />
    </View>
  );
}
