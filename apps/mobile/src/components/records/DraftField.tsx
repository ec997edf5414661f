import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Field, type FieldProps } from '@/components/ui';
import type { RecordDraft } from '@/utils/record-draft';

interface Props<Path = string> extends FieldProps {
  draft: RecordDraft;
  path: Path;
}

/** Shows its fault, and takes the focus when that is what stopped a save. */
export function DraftField({ draft, path, ...field }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const error = useStore(draft.store, ({ faults }) => faults[path]);
  useEffect(
    () =>
      draft.store.subscribe(({ firstFault }, before) => {
        if (firstFault !== before.firstFault && firstFault?.path === path) input.current?.focus();
      }),
    [draft, path],
  );
  return <Field {...field} ref={input} error={error} />;
}

/** One of the record's own texts. */
export function DraftText(props: Props<'title' | 'description' | 'siteName'>): ReactElement {
  const { draft, path } = props;
  const value = useStore(draft.store, ({ typed }) => typed[path]);
  return <DraftField {...props} value={value ?? ''} onChangeText={(text) => draft.change({ [path]: text })} />;
}
