import { STAGE_NAMES, stageOf, type Installation, type RecordStage } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { Tag, type TagProps } from '@/components/ui';

const LOOKS: Record<RecordStage, Omit<TagProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  waiting: { tone: 'caution', icon: 'cloud-upload-outline' },
  submitted: { tone: 'good', icon: 'checkmark' },
};

export function StageTag({ record }: { record: Installation }): ReactElement {
  const stage = stageOf(record);
  return <Tag label={STAGE_NAMES[stage]} {...LOOKS[stage]} />;
}
