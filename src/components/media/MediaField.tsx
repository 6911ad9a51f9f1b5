import { useEffect, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/ui';
import { MediaStrip, type MediaStripProps } from './MediaStrip';

type MediaFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'className'> &
  Pick<MediaStripProps, 'kinds'>;

/** A form's list of media ids. */
export function MediaField<Values extends FieldValues>({ control, name, ...strip }: MediaFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const mediaIds: string[] = field.value ?? [];
  // Several picked photos arrive through one render's callback, and each must follow the last.
  const latest = useRef(mediaIds);
  useEffect(() => {
    latest.current = field.value ?? [];
  }, [field.value]);

  function add(mediaId: string): void {
    latest.current = [...latest.current, mediaId];
    field.onChange(latest.current);
  }

  return <MediaStrip {...strip} mediaIds={mediaIds} onAdd={add} error={fieldState.error?.message} />;
}
