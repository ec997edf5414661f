import { commentPayloadSchema } from '@fleetlog/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Checkbox, FormField, Notice, Row } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { useWorkspace } from '@/hooks/useWorkspace';
import { gap } from '@/theme';

export function CommentForm({ recordId }: { recordId: string }): ReactElement {
  const { engine } = useWorkspace();
  const task = useTask();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(commentPayloadSchema),
    defaultValues: { installationId: recordId, body: '', critical: false },
  });
  useLeaveGuard(Boolean(formState.dirtyFields.body));

  const add = handleSubmit(async (comment) => {
    await engine.records.comment(comment);
    reset();
  });

  return (
    <>
      <FormField control={control} name="body" label="Comment" multiline />
      <Notice tone="danger" message={task.error} />
      <Row wraps style={styles.actions}>
        <Controller
          control={control}
          name="critical"
          render={({ field }) => <Checkbox label="Critical" checked={Boolean(field.value)} onChange={field.onChange} />}
        />
        <Button
          label="Add comment"
          icon="chatbubble-outline"
          grows
          isBusy={task.isBusy}
          onPress={() => task.run(add)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: gap.wide } });
