import type { Edit } from '../wire/push';
import type { Ledger } from './ledger';
import { judgeComment, judgeRecordDeletion, judgeRecordEdit } from './record-rules';
import { judgeMerge, judgeUnitDeletion, judgeUnitEdit } from './unit-rules';
import type { Occasion, Verdict } from './verdict';

/**
 * Decides one edit and changes nothing. The server stores the verdict's writes; a phone lays
 * them over its cache while the edit waits. `heldFiles` are the uploads known to be complete.
 */
export function judgeEdit(ledger: Ledger, edit: Edit, occasion: Occasion, heldFiles: ReadonlySet<string>): Verdict {
  switch (edit.entity) {
    case 'equipment':
      if (edit.op === 'upsert') return judgeUnitEdit(ledger, edit, occasion);
      if (edit.payload?.mergeInto) return judgeMerge(ledger, edit.entityId, edit.payload.mergeInto, occasion);
      return judgeUnitDeletion(ledger, edit.entityId, occasion);
    case 'installation':
      if (edit.op === 'upsert') return judgeRecordEdit(ledger, edit, occasion, heldFiles);
      return judgeRecordDeletion(ledger, edit.entityId, occasion);
    case 'comment':
      return judgeComment(ledger, edit.entityId, edit.payload, occasion);
  }
}
