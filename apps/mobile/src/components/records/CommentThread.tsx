import type { Comment } from '@fleetlog/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Panel, Row, Section, Tag } from '@/components/ui';
import { useFleet } from '@/hooks/useWorkspace';
import { gap, tones } from '@/theme';
import { momentOf } from '@/utils/wording';
import { CommentForm } from './CommentForm';

export function CommentThread({ recordId }: { recordId: string }): ReactElement {
  const fleet = useFleet();
  return (
    <Section title="Comments">
      {fleet.commentsOf(recordId).map((comment) => (
        <CommentPanel
          key={comment.id}
          comment={comment}
          author={fleet.nameOf(comment.authorId)}
          isUnsent={fleet.isPending(comment.id)}
        />
      ))}
      <CommentForm recordId={recordId} />
    </Section>
  );
}

interface CommentProps {
  comment: Comment;
  author: string;
  isUnsent: boolean;
}

const CommentPanel = memo(function CommentPanel({ comment, author, isUnsent }: CommentProps): ReactElement {
  return (
    <Panel role="article" style={[styles.comment, comment.critical && styles.critical]}>
      <Row wraps>
        {comment.critical && <Tag label="Critical" tone="danger" icon="warning" />}
        <AppText kind="smallStrong" style={styles.author}>
          {author}
        </AppText>
        <AppText kind="small" ink="inkSoft">
          {isUnsent ? 'Not sent yet' : momentOf(comment.createdAt)}
        </AppText>
      </Row>
      <AppText selectable>{comment.body}</AppText>
    </Panel>
  );
});

const styles = StyleSheet.create({
  comment: { gap: gap.tight },
  critical: { backgroundColor: tones.danger.fill, borderColor: tones.danger.edge },
  author: { maxWidth: '100%' },
});
